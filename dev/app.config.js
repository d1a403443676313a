export { default } from '../mobile/app.config.js';
