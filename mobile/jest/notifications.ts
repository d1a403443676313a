import { createFakePush } from '../../dev/fakePush';

export const notificationsServices = () => ({ push: createFakePush() });
