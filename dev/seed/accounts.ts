import type { Account } from '@glassine/core/accounts/account';
import { signUp } from '../testing/accounts';
import type { Service } from '../testing/service';
import { DEMO_LOGIN } from './accountsLogin';

export const seedAccounts = (service: Service): Promise<Account> =>
  signUp(service, DEMO_LOGIN.email, DEMO_LOGIN.name, DEMO_LOGIN.phrase);
