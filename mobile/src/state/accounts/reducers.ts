export const accountsReducers = {};
