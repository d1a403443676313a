import { archiveClient, setGalleriesPublished } from '@glassine/core/clients/archive';
import { studioIn } from '@glassine/core/clients/belongings';
import { createClient } from '@glassine/core/clients/editClients';
import { DAY } from '@glassine/core/clock';
import { isoDay } from '@glassine/core/days';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { publishGallery } from '../testing/sharing';
import type { SeededLibrary } from './media';

interface DemoClient {
  name: string;
  people: [name: string, email: string, phone?: string][];
  /** Counted from today. */
  shootDay: number;
  notes?: string;
  /** The titles of their galleries, folders, requests and signatures. */
  work: string[];
}

const COMMERCIAL: DemoClient[] = [
  {
    name: 'Elin & Theo',
    people: [
      ['Elin Sandberg', 'elin@example.com', '+44 7700 900412'],
      ['Theo Marsh', 'theo@example.com'],
    ],
    shootDay: 150,
    notes: 'Villa Serena, Lake Como. The boat leaves at four.',
    work: ['Booking for Elin and Theo'],
  },
  {
    name: 'Kiln & Co',
    people: [['Hana Okafor', 'hana@kiln.example', '+44 7700 900263']],
    shootDay: -21,
    notes: 'Four collections a year. Keep the glazes true: no warming in the edit.',
    work: ['Autumn ceramics'],
  },
  {
    name: 'Alpina Outdoor',
    people: [
      ['Maya Lindqvist', 'maya@alpina.example', '+44 20 7946 0018'],
      ['Jonas Gruber', 'rifugio@example.com'],
    ],
    shootDay: -6,
    notes: 'Twelve finished images, for print and web in Europe, for two years.',
    work: ['Dolomites campaign', 'Logos and moodboard', 'Location scouting snaps', 'Model release'],
  },
  {
    name: 'Casa Almagre',
    people: [
      ['Marta Lindqvist', 'marta@almagre.example', '+44 20 7946 0231'],
      ['Rui Teixeira', 'rui@almagre.example'],
    ],
    shootDay: -14,
    notes: 'The brochure goes to print at the end of the month.',
    work: ['Casa Almagre', 'Hotel brochure', 'Brochure retouches'],
  },
  {
    name: 'Inês & Marco',
    people: [
      ['Inês Carvalho', 'ines@example.com', '+44 7700 900118'],
      ['Marco Bellini', 'marco@example.com', '+44 7700 900574'],
    ],
    shootDay: -34,
    notes: 'Linen album, ten spreads. Nonna Lucia would love a print of the first dance.',
    work: ['Inês & Marco', 'Wardrobe references'],
  },
];

const MAGAZINE: DemoClient = {
  name: 'Tideline Magazine',
  people: [['Maren Holt', 'picturedesk@magazine.example', '+44 20 7946 0977']],
  shootDay: -48,
  work: ['Tideline Magazine', 'North coast'],
};

const LAST_YEARS: DemoClient = {
  name: 'Meridian Travel',
  people: [['Omar Haddad', 'omar@meridian.example']],
  shootDay: -400,
  work: ['Meridian winter catalogue'],
};

async function add(open: OpenWorkspace, { work, ...demo }: DemoClient): Promise<string> {
  const [library] = await Promise.all([open.sync(), open.rows.sync()]);
  const { galleries, requests, signatures } = studioIn(open);
  const folders = library.children(null).map(({ id, name }) => ({ id, title: name }));
  const details = {
    name: demo.name,
    notes: demo.notes ?? '',
    shootDate: isoDay(new Date(open.clock.now() + demo.shootDay * DAY)),
    people: demo.people.map(([name, email, phone = '']) => ({ name, email, phone })),
  };
  const ids = [...folders, ...galleries, ...requests, ...signatures].flatMap(({ id, title }) =>
    work.includes(title) ? id : [],
  );
  return createClient(open, details, ids);
}

/** Clients for the studio's work. Two have something still to take in, and one is archived. */
export async function seedClients({ commercial, editorial, shoots }: SeededLibrary): Promise<void> {
  const itemIds = shoots.desert.photos.slice(2).map(({ id }) => id);
  const { gallery } = await publishGallery(editorial, { title: LAST_YEARS.work.join(), itemIds });
  await setGalleriesPublished(editorial, [gallery.id], false);
  await archiveClient(editorial, await add(editorial, LAST_YEARS));
  await add(editorial, MAGAZINE);
  for (const client of COMMERCIAL) await add(commercial, client);
}
