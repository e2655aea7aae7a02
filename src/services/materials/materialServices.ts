export type MaterialServices = object;
