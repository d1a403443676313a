import app from '../mobile/app.config.js';

export default {
  ...app,
  extra: { ...app.extra, serverPort: process.env.PORT ?? '4000' },
};
