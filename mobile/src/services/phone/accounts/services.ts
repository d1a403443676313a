import type { AccountsServices } from '../../types/accounts';
import type { ServiceFactory } from '../../types/general';

export const accountsServices: ServiceFactory<AccountsServices> = () => ({});
