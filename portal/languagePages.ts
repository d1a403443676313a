import { createHash } from 'node:crypto';
import type { BuildOptions, Plugin, Rolldown } from 'vite';
import { PAGE_HEADS } from './src/locales/pageHeads.ts';

const PARTS = ['first', 'later'];

const inlineHashesOf = (page: string): string[] =>
  [...page.matchAll(/<script(?: type="importmap")?>(.*?)<\/script>/gs)].map(([, code = '']) =>
    createHash('sha256').update(code).digest('base64'),
  );

/**
 * Leaves `#words/…` out of the scripts, and writes a page for each language, whose import map
 * leads there to that language's words. Beside the pages go the hashes of their inline scripts, by
 * which the server lets them run.
 */
export function languagePages(
  buildScript: (options: BuildOptions['rolldownOptions']) => Promise<Rolldown.OutputChunk>,
): Plugin {
  const addresses = new Map<string, string>();
  const sources = new Map<string, string[]>();

  function pageIn(language: string, head: Record<string, string>, template: string): string {
    const imports = Object.fromEntries(
      PARTS.map((part) => [`words/${part}`, addresses.get(`${language}/${part}`)]),
    );
    const tags = [
      `<script type="importmap">${JSON.stringify({ imports })}</script>`,
      `<link rel="modulepreload" crossorigin href="${imports['words/first']}">`,
    ];
    return template
      .replace(/\{\{(\w+)\}\}/g, (whole, name: string) => head[name] ?? whole)
      .replace(/<script type="module".*?<\/script>/, (script) => tags.join(script));
  }

  return {
    name: 'language-pages',
    async buildStart() {
      for (const language of Object.keys(PAGE_HEADS)) {
        for (const part of PARTS) {
          const input = `src/locales/${language}/${part}.ts`;
          const { code, moduleIds } = await buildScript({
            input,
            preserveEntrySignatures: 'strict',
          });
          const file = this.emitFile({
            type: 'asset',
            name: `${language}-${part}.js`,
            source: code,
          });
          addresses.set(`${language}/${part}`, `/portal/${this.getFileName(file)}`);
          sources.set(`${language}/${part}`, moduleIds);
          for (const source of moduleIds) this.addWatchFile(source);
        }
      }
    },
    resolveId: {
      order: 'pre',
      filter: { id: /^#words\// },
      handler(topic) {
        const file = `${topic.replace('#words', '/locales/en')}.ts`;
        const part = PARTS.find((one) => sources.get(`en/${one}`)?.some((id) => id.endsWith(file)));
        if (!part) this.error(`Export ${topic} from each language's first.ts or later.ts.`);
        return { id: `words/${part}`, external: true, moduleSideEffects: false };
      },
    },
    generateBundle: {
      order: 'post',
      handler(_options, bundle) {
        const template = String((bundle['index.html'] as Rolldown.OutputAsset).source);
        delete bundle['index.html'];
        const hashes = Object.entries(PAGE_HEADS).flatMap(([language, head]) => {
          const source = pageIn(language, head, template);
          this.emitFile({ type: 'asset', fileName: `index.${language}.html`, source });
          return inlineHashesOf(source);
        });
        const source = [...new Set(hashes)].join('\n');
        this.emitFile({ type: 'asset', fileName: 'inline.sha256', source });
      },
    },
  };
}
