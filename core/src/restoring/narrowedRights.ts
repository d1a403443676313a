import { hasWholeFiles, isForGuests, type LinkRights } from '../rules/linkRights';

/** The later rights, less whatever they allow and the current ones do not. */
export function narrowedRights(current: LinkRights, later: LinkRights): LinkRights {
  const both = [current, later];
  const switches = Object.entries(later).flatMap(([name, value]) =>
    typeof value === 'boolean' ? [[name, value && current[name as keyof LinkRights] === true]] : [],
  );
  const staysProofs = current.watermark && !later.watermark && !isForGuests(later);
  return {
    ...(Object.fromEntries(switches) as LinkRights),
    audience: (isForGuests(current) || staysProofs ? current : later).audience,
    watermark: both.some(({ watermark }) => watermark),
    wholeFiles: both.every(hasWholeFiles) && both.some(({ wholeFiles }) => wholeFiles),
    downloads:
      (['none', 'web'] as const).find((size) => both.some(({ downloads }) => downloads === size)) ??
      'originals',
    sectionIds:
      later.sectionIds?.filter((id) => current.sectionIds?.includes(id) ?? true) ??
      current.sectionIds,
  };
}
