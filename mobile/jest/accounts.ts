import type { AccountsServices } from '../src/services/types/accounts';
import type { ServiceFactory } from '../src/services/types/general';

export const accountsServices: ServiceFactory<AccountsServices> = () => ({});
