import { keepTemplate, verdictsOf } from './inPerson';
import { serveToJest } from './serveToJest';
import { newStudio } from './sharingStudio';

await serveToJest(async (server) => {
  const studio = await newStudio(server);
  const { document } = await keepTemplate(studio);
  await keepTemplate(studio, 'Agreement', { document, countersign: true });
  return { account: studio.account, report: () => verdictsOf(studio) };
});
