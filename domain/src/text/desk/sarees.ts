export const sarees = {} as const;
