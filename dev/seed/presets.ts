import { withWording } from '@glassine/core/messages/wordings';
import { changePresets } from '@glassine/core/presets/presets';
import type { Member } from '@glassine/core/workspaces/openWorkspace';

/** The studio's own words for sending a gallery. */
export async function seedPresets(owner: Member): Promise<void> {
  const wording = {
    subject: '“{title}” is ready for you',
    body: 'Hello {name},\n\nThank you for having us. Put the kettle on, find a big screen, and take your time.\n\nWarmly,\n{studio}',
  };
  await changePresets(owner, (saved) =>
    withWording(saved, { kind: 'gallery', language: 'en' }, wording),
  );
}
