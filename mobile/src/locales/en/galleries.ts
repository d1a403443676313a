export const galleries = {} as const;
