import type { Account } from '@glassine/core/accounts/account';
import { query } from '../run/databases';
import { buyPro } from '../testing/plan';
import type { Service } from '../testing/service';
import { seedAccounts } from './accounts';
import { DEMO_LOGIN } from './accountsLogin';
import { seedActivity } from './activity';
import { seedWedding } from './audiences';
import { seedClients } from './clients';
import { seedFormats } from './formats';
import { seedGates } from './gates';
import { seedMedia, type SeededLibrary } from './media';
import { seedPresets } from './presets';
import { seedRequests } from './requests';
import { seedReview } from './review';
import { seedSharing } from './sharing';
import { seedSignatures } from './signatures';
import { seedTeam } from './team';
import { seedTrash } from './trash';
import { seedPicturesFirst } from './uploading';
import { seedProofs } from './watermarks';

export async function isSeeded({ databaseUrl }: Service): Promise<boolean> {
  const { rowCount } = await query(databaseUrl, 'select from users where email = $1', [
    DEMO_LOGIN.email,
  ]);
  return rowCount === 1;
}

/** Fills the demo studio as its owner's device would: through the API, and encrypted. */
export async function seedStudio(
  service: Service,
): Promise<{ owner: Account; library: SeededLibrary }> {
  const owner = await seedAccounts(service);
  await buyPro(owner);
  const library = await seedMedia(owner);
  await seedProofs(service, library);
  await seedWedding(service, library);
  await seedReview(service, library.shoots.hotel);
  const { dolomites, ceramics } = await seedSharing(library, service);
  await seedTeam(service, library.commercial);
  await seedPresets(library.commercial);
  await seedTrash(library.commercial);
  await seedRequests(service, library.commercial);
  await seedSignatures(service, library.commercial);
  await seedActivity(service, owner, dolomites);
  await seedGates(service, ceramics);
  await seedClients(library);
  return { owner, library };
}

/** The same, with a RAW, a panorama and an upload that is still under way. */
export async function seedDemo(service: Service): Promise<void> {
  const { editorial } = (await seedStudio(service)).library;
  await seedFormats(editorial);
  await seedPicturesFirst(editorial);
}
