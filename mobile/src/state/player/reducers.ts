export const playerReducers = {};
