export const uploadsReducers = {};
