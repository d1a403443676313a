import { toCsv } from '../csv';
import { joinFacts } from '../joinFacts';
import { isFile } from '../library/item';
import { formatBytes } from '../rules/sizes';
import { LEDGER_PREFIX, type ExportDevice, type ExportJob, type Outlet, type Summary } from './job';
import { libraryEntries, storedBytes } from './libraryEntries';
import { folderPages } from './page/folderPages';
import { frontPage } from './page/frontPage';
import { STYLE_SHEET } from './page/parts';
import { STYLE } from './page/style';
import { FRONT_PAGE, PAGES, pagePlace, PROBLEMS, STUDIO } from './places';
import { galleryEntries } from './records/galleryEntries';
import { signatureEntries, signedPdfId, templateEntries } from './records/paperwork';
import { studioEntries } from './records/studio';
import { tableEntries } from './records/tables';
import { fileEntry, type Entries, type Run } from './run';
import { openLedger, type Ledger } from './saving/ledger';
import { toFolder } from './saving/toFolder';
import { toZips, type ZipSeries } from './saving/toZips';
import { counted, everyItem, findScopes, type Scope } from './scope';

/** The screen shows this many. The export itself lists them all. */
const PROBLEMS_KEPT = 50;

/** How a run tells of itself. */
export interface Reporter {
  signal: AbortSignal;
  job(): ExportJob;
  update(changes: Partial<ExportJob>): void;
  /** Stores the job as it is now. */
  save(): Promise<void>;
  onFault(error: unknown): void;
}

function summarise({ ledger, problems }: Run, scopes: Scope[]): Summary {
  const saved = <Row>(
    rowsOf: (scope: Scope) => readonly Row[],
    idOf: (row: Row) => string,
  ): Row[] => scopes.flatMap(rowsOf).filter((row) => ledger.pathOf(idOf(row)));
  const files = saved(
    (scope) => everyItem(scope).filter(isFile),
    ({ id }) => id,
  );
  return {
    files: files.length,
    sizeBytes: files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    galleries: saved(
      ({ galleries }) => galleries,
      ({ id }) => pagePlace(id).id,
    ).length,
    signedPdfs: saved(
      ({ signatures }) => signatures,
      ({ id }) => signedPdfId(id),
    ).length,
    problemCount: problems.length,
    problems: problems.slice(0, PROBLEMS_KEPT),
  };
}

const totalsOf = ({ files, sizeBytes, galleries, signedPdfs }: Summary): string =>
  joinFacts(
    counted(files, 'file'),
    formatBytes(sizeBytes),
    galleries > 0 && counted(galleries, 'gallery', 'galleries'),
    signedPdfs > 0 && counted(signedPdfs, 'signed document'),
  );

/** Originals come first. What describes them is written afresh by each run that gets that far. */
async function* allEntries(run: Run, scopes: Scope[], { job, update }: Reporter): Entries {
  update({ step: 'files', doneBytes: 0, totalBytes: storedBytes(scopes) });
  yield* libraryEntries(run, scopes, (count) => update({ doneBytes: job().doneBytes + count }));

  const totalRecords = scopes.flatMap((scope) => [...scope.galleries, ...scope.signatures]).length;
  const onEach = (): void => update({ doneRecords: job().doneRecords + 1 });
  update({ step: 'records', doneRecords: 0, totalRecords });
  yield fileEntry(STYLE_SHEET, STYLE);
  for (const scope of scopes) {
    yield* signatureEntries(run, scope, onEach);
    yield* templateEntries(run, scope);
    yield* galleryEntries(run, scope, onEach);
    yield* tableEntries(run, scope);
    yield* folderPages(run.ledger, scope);
  }
  const brandName = !job().client && scopes[0] && (yield* studioEntries(run, scopes[0]));

  // An earlier run's list is emptied rather than left to mislead.
  if (run.problems.length > 0 || run.ledger.pathOf(PROBLEMS.id)) {
    const table = toCsv(run.problems, {
      Name: ({ name }) => name,
      Where: ({ where }) => where,
      Why: ({ reason }) => reason,
    });
    yield fileEntry(PROBLEMS, table);
  }
  const totals = totalsOf(summarise(run, scopes));
  yield fileEntry(FRONT_PAGE, frontPage(run, scopes, brandName || job().title, totals));
}

/** Before any workspace can take one of these names. */
function reserveOwnNames(ledger: Ledger): void {
  for (const place of [FRONT_PAGE, PROBLEMS]) ledger.place(place, 'file');
  for (const place of [PAGES, STUDIO]) ledger.place(place, 'folder');
}

async function runOnce(
  { account, vault, hub, clock, unsent }: ExportDevice,
  outlet: Outlet,
  reporter: Reporter,
  damaged: ZipSeries['damaged'],
): Promise<Summary> {
  const { signal, job, update, onFault } = reporter;
  const ledger = await openLedger(vault, LEDGER_PREFIX);
  reserveOwnNames(ledger);

  async function commit(): Promise<void> {
    if ('zips' in outlet) update({ savedZips: job().savedZips + 1 });
    await reporter.save();
    await ledger.commit();
  }

  const saving = { ledger, clock, signal, commit };
  const series = { name: job().name, savedZips: () => job().savedZips, damaged };
  const target =
    'zips' in outlet ? toZips(outlet.zips, series, saving) : toFolder(outlet.folder, saving);
  const run: Run = { account, clock, signal, ledger, onFault, has: target.has, problems: [] };
  // Asked before the studio is read, so that what arrives meanwhile is in one or the other.
  const scopes = await findScopes(run, hub, job().client, await unsent?.());
  await target.save(allEntries(run, scopes, reporter));
  return summarise(run, scopes);
}

/** Saves whatever of the job is not saved yet. It throws if it is interrupted, and can be run again. */
export async function runExport(
  device: ExportDevice,
  outlet: Outlet,
  reporter: Reporter,
): Promise<Summary> {
  const damaged = new Map<string, string>();
  for (let known = 0; ; known = damaged.size) {
    try {
      return await runOnce(device, outlet, reporter, damaged);
    } catch (error) {
      if (damaged.size === known) throw error;
    }
  }
}
