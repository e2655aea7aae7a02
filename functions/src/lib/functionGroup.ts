/** Cloud Functions by export name. Each deploys as `{group}-{export}`. */
export type FunctionGroup = Record<string, unknown>;
