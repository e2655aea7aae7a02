export type ChildModeServices = object;
