import { persisted } from '../persisted';
import { viewSlice } from './viewSlice';

export const libraryReducers = { libraryView: persisted(viewSlice) };
