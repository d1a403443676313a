import { keepTemplate, verdictsOf } from './inPerson';
import { serveToJest } from './serveToJest';
import { newStudio } from './sharingStudio';

await serveToJest(async (server) => {
  const studio = await newStudio(server);
  await keepTemplate(studio);
  return { account: studio.account, report: () => verdictsOf(studio) };
});
