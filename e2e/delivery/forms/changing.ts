import { patchClients } from '@glassine/core/api/contracts/clients';
import { patchGallery } from '@glassine/core/api/contracts/galleries';
import { putRecords } from '@glassine/core/api/contracts/library';
import { patchRequest } from '@glassine/core/api/contracts/requests';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { putWatermark } from '@glassine/core/api/contracts/watermarks';
import { patchWorkspace } from '@glassine/core/api/contracts/workspaces';
import { createClient } from '@glassine/core/clients/editClients';
import { MINUTE } from '@glassine/core/clock';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { loadOwnWatermark } from '@glassine/core/watermarks/watermark';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import type { Page } from '@playwright/test';
import { drawShoot } from '../../../dev/testing/portalFiles';
import { requestFiles } from '../../../dev/testing/requests';
import { rowsOf } from '../../../dev/testing/rows';
import { draftGallery, shareItems } from '../../../dev/testing/sharing';
import { uploadFiles } from '../../../dev/testing/uploads';
import { expect } from '../../support/fixtures';
import { goTo, type Form } from '../../support/forms';
import { button, choose, folderCard, heading } from '../../support/library';
import { chooseForFolder, pressAt, sees, type Studio } from './studio';

const closed = (page: Page) => expect(page.getByRole('dialog')).toBeHidden();

const onPageOf =
  (name: string, entry: string) =>
  async (page: Page, { open }: Studio) => {
    await goTo(page, `/client/${await createClient(open, { name })}`);
    await expect(heading(page, name)).toBeVisible();
    await button(page, 'More').click();
    await choose(page, entry);
  };

const clientsNamed = async ({ open }: Studio, start: string) =>
  (await rowsOf(open, 'clients')).filter(({ name }) => name.startsWith(start));

const oneSection =
  (wanted: string) =>
  async (page: Page, { open, gallery, photos }: Studio) => {
    await closed(page);
    await expect(heading(page, wanted)).toBeVisible();
    const { sections } = (await loadContents(open, gallery.id)).arrangement;
    expect(sections.filter(({ name }) => name)).toMatchObject([
      { name: wanted, fileIds: [photos[1]] },
    ]);
  };

export const CHANGING: Form<Studio>[] = [
  {
    name: 'rename: folder',
    by: 'owner',
    open: (page) => chooseForFolder(page, 'Rename'),
    field: ['Name', 'Keeper', 'Keepers'],
    press: 'Rename',
    call: putRecords,
    async expectOne(page, { open, folder }) {
      await closed(page);
      await expect(folderCard(page, 'Keepers')).toBeVisible();
      expect((await open.sync()).get(folder.id)).toMatchObject({ name: 'Keepers' });
    },
  },
  {
    name: 'rename: gallery',
    by: 'owner',
    open: (page, { gallery }) => pressAt(page, `/gallery/${gallery.id}`, 'More', 'Rename'),
    field: ['Title', 'Final', 'Finals'],
    press: 'Save',
    call: patchGallery,
    async expectOne(page, { open }) {
      await closed(page);
      expect(await rowsOf(open, 'galleries')).toMatchObject([{ title: 'Finals' }]);
    },
  },
  {
    name: 'section: New',
    by: 'owner',
    async open(page, { gallery }) {
      await goTo(page, `/gallery/${gallery.id}`);
      await button(page, 'DSC_4102.jpg').click({ button: 'right' });
      await choose(page, 'Move to section');
      await button(page, 'New section').click();
    },
    field: ['Section name', 'Extra', 'Extras'],
    press: 'Save',
    call: patchGallery,
    expectOne: oneSection('Extras'),
  },
  {
    name: 'section: Rename',
    by: 'owner',
    async open(page) {
      await button(page, 'Actions for Extras').click();
      await choose(page, 'Rename section');
    },
    field: ['Section name', 'View', 'Views'],
    press: 'Save',
    call: patchGallery,
    expectOne: oneSection('Views'),
  },
  {
    name: 'cover',
    by: 'owner',
    async open(page, { gallery }) {
      await pressAt(page, `/gallery/${gallery.id}/design`, /^Cover/);
      await button(page.getByRole('dialog'), 'DSC_4102.jpg').click();
    },
    press: 'Save cover',
    call: patchGallery,
    async expectOne(page, { open, photos }) {
      await closed(page);
      expect(await rowsOf(open, 'galleries')).toMatchObject([{ coverFileId: photos[1] }]);
    },
  },
  {
    name: 'welcome note',
    by: 'owner',
    open: (page, { gallery }) => pressAt(page, `/gallery/${gallery.id}/design`, /^Welcome note/),
    field: ['Welcome note', 'Enjoy', 'Enjoy them'],
    press: 'Save',
    call: patchGallery,
    async expectOne(page, { open }) {
      await closed(page);
      expect(await rowsOf(open, 'galleries')).toMatchObject([{ note: 'Enjoy them' }]);
    },
  },
  {
    name: 'selection limit',
    by: 'owner',
    open: (page, { gallery }) => pressAt(page, `/gallery/${gallery.id}/design`, /^Maximum/),
    field: ['Number of photos', '1', '2'],
    press: 'Save',
    call: patchGallery,
    async expectOne(page, { open }) {
      await closed(page);
      expect(await rowsOf(open, 'galleries')).toMatchObject([{ selectionMax: 2 }]);
    },
  },
  {
    name: 'rename: workspace',
    by: 'owner',
    open: (page) => pressAt(page, '/library', /^Workspace: /, 'Rename workspace'),
    field: ['Name', 'Wedding', 'Weddings'],
    press: 'Rename',
    call: patchWorkspace,
    async expectOne(page, { owner }) {
      await closed(page);
      const names = (await loadWorkspaces(owner)).map(({ name }) => name);
      expect(names.sort()).toEqual(['Retouching', 'Weddings']);
    },
  },
  {
    name: 'link settings',
    by: 'owner',
    open: async (page, { open, folder }) =>
      pressAt(page, `/link/${(await shareItems(open, [folder.id])).linkId}`, 'Change settings'),
    field: ['Name', 'Print', 'Printer'],
    press: 'Save',
    call: changeLink,
    async expectOne(page, { open, folder }) {
      await sees(page, 'Settings changed');
      await closed(page);
      const links = (await rowsOf(open, 'links')).filter((one) => one.firstTargetId === folder.id);
      expect(links).toMatchObject([{ name: 'Printer' }]);
    },
  },
  {
    name: 'request’s instructions',
    by: 'owner',
    open: async (page, { open }) =>
      pressAt(page, `/request/${(await requestFiles(open, 'Logos')).id}`, /^Instructions/),
    field: ['Instructions', 'As PNG', 'As SVG'],
    press: 'Save',
    call: patchRequest,
    async expectOne(page, { open }) {
      await closed(page);
      expect(await rowsOf(open, 'requests')).toMatchObject([{ instructions: 'As SVG' }]);
    },
  },
  {
    name: 'watermark',
    by: 'owner',
    open: (page) => goTo(page, '/settings/brand/watermark'),
    field: ['Words', 'North', 'Northlight'],
    press: 'Save',
    call: putWatermark,
    async expectOne(page, { owner }) {
      await sees(page, 'Watermark saved');
      expect((await loadOwnWatermark(owner)).text).toBe('Northlight');
    },
  },
  {
    name: 'client: details',
    by: 'owner',
    open: onPageOf('Ana', 'Edit details'),
    field: ['Client’s name', 'Ana & Bem', 'Ana & Ben'],
    press: 'Save',
    call: patchClients,
    async expectOne(page, studio) {
      await closed(page);
      expect(await clientsNamed(studio, 'Ana')).toMatchObject([{ name: 'Ana & Ben' }]);
    },
  },
  {
    name: 'client: what is theirs',
    by: 'owner',
    async open(page, studio) {
      await onPageOf('Maya', 'Choose what is theirs')(page, studio);
      await page.getByRole('checkbox', { name: /Gallery/ }).click();
    },
    press: 'Save',
    call: patchClients,
    async expectOne(page, studio) {
      await closed(page);
      expect(await clientsNamed(studio, 'Maya')).toMatchObject([{ filedIds: [studio.gallery.id] }]);
    },
  },
  {
    name: 'client: Delete',
    by: 'owner',
    open: onPageOf('Noah', 'Delete client'),
    press: 'Delete client',
    call: patchClients,
    findsOut: true,
    async expectOne(page, studio) {
      await closed(page);
      expect(await clientsNamed(studio, 'Noah')).toEqual([]);
    },
  },
  {
    name: 'client: from a gallery',
    by: 'owner',
    async open(page, { open, photos }) {
      const { id } = await draftGallery(open, { title: 'Ida', itemIds: photos });
      await goTo(page, `/gallery/${id}`);
      await expect(heading(page, 'Ida').first()).toBeVisible();
      await button(page, 'More').click();
      await choose(page, 'Give Ida a page');
    },
    field: ['Client’s name', 'Ida & Tim', 'Ida & Tom'],
    press: 'Add client',
    call: patchClients,
    async expectOne(page, studio) {
      await closed(page);
      expect(await clientsNamed(studio, 'Ida')).toMatchObject([{ name: 'Ida & Tom' }]);
    },
  },
  {
    name: 'lining up cameras',
    by: 'owner',
    async open(page, { open }) {
      const frames = (await drawShoot(2)).map((frame, index) => {
        const taken = { capturedAt: `2026-06-13T12:0${index}:00`, camera: { model: `R${index}` } };
        return { ...frame, name: `R${index}.jpg`, record: { ...frame.record, ...taken } };
      });
      const itemIds = (await uploadFiles(open, frames)).map(({ id }) => id);
      await goTo(page, `/gallery/${(await draftGallery(open, { title: 'Cameras', itemIds })).id}`);
      await expect(button(page, 'R1.jpg')).toBeVisible();
      await button(page, 'More').click();
      await choose(page, 'Line up cameras');
    },
    field: ['Minutes', '1', '5'],
    press: 'Line up 1 photo',
    call: patchGallery,
    async expectOne(page, { open }) {
      await closed(page);
      await expect(button(page, 'Undo')).toBeVisible();
      const { id } = (await rowsOf(open, 'galleries')).find(({ title }) => title === 'Cameras');
      const { clockShifts } = (await loadContents(open, id)).arrangement;
      expect(Object.values(clockShifts).filter(Boolean)).toEqual([5 * MINUTE]);
    },
  },
];
