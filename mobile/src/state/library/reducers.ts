export const libraryReducers = {};
