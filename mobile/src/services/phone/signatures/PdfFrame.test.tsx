import { fromBase64 } from '@glassine/core/bytes';
import type { FromFrame } from '@glassine/core/signatures/frameMessages';
import type { Letterer } from '@glassine/core/signatures/handwriting/writing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderWithApp } from '../../../../jest/renderWithApp';
import { PdfPages } from '../../../screens/signatures/pdf/PdfPages';
import { useLetterer } from '../../../screens/signatures/pdf/useLetterer';
import { PdfFrame } from './PdfFrame';

/** What the page inside the web view has been told, by running the scripts that it was given. */
const mockHeard: any[] = [];
const mockRun = (script: string) =>
  new Function('window', script)({
    postMessage: (text: string) => mockHeard.push(JSON.parse(text)),
  });

jest.mock('react-native-webview', () => {
  const { Component } = require('react');
  const { View } = require('react-native');
  return {
    WebView: class extends Component {
      injectJavaScript(script: string) {
        mockRun(script);
      }
      render() {
        return <View testID="web view" {...this.props} />;
      }
    },
  };
});
jest.mock('../../../../generated/pdf.html', () => 7, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule = (id: number) => ({
      downloadAsync: async () => ({ localUri: `file:///${id}.html` }),
    });
  },
}));
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return { text: async () => `The page at ${uri}` };
  },
}));

beforeEach(() => void (mockHeard.length = 0));

const webView = async () =>
  (await screen.findByTestId('web view', { includeHiddenElements: true })).props;

async function pageSays(message: FromFrame) {
  const { onMessage } = await webView();
  await act(async () => onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
}

const bytes = Uint8Array.from({ length: 400_000 }, (_, index) => index % 251);
const label = `Zoë's "release"\n</script>\\`;
const show = () =>
  renderWithApp(<PdfPages bytes={bytes} label={label} />, { services: { PdfFrame } });

it('loads the bundled page, and lets it go nowhere else', async () => {
  await show();
  const { source, onShouldStartLoadWithRequest: mayLoad } = await webView();
  expect(source.html).toBe('The page at file:///7.html');
  const urls = [source.baseUrl, 'https://example.com/', 'tel:123', `${source.baseUrl}other`];
  expect(urls.filter((url) => mayLoad({ url }))).toEqual([source.baseUrl]);
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'sends the document in pieces once the page is ready, and again after %s',
  async (ending) => {
    async function expectDelivery() {
      await webView();
      expect(mockHeard).toEqual([]);
      await pageSays({ type: 'ready' });
      await waitFor(() => expect(mockHeard.length).toBe(3));
      const [first, ...pieces] = mockHeard.splice(0);
      expect(first).toMatchObject({ type: 'view', view: { mode: 'pages', label } });
      expect(Buffer.concat(pieces.map((piece) => fromBase64(piece.bytes))).equals(bytes)).toBe(
        true,
      );
    }
    await show();
    await expectDelivery();
    const end = (await webView())[ending];
    await act(async () => end());
    await expectDelivery();
  },
);

it('starts a web view for lettering at the first order, and answers each order in turn', async () => {
  const lend = jest.fn<void, [Letterer]>();
  function Workshop() {
    const { letter, workshop } = useLetterer();
    lend(letter);
    return workshop;
  }
  await renderWithApp(<Workshop />, { services: { PdfFrame } });
  expect(screen.queryByTestId('web view', { includeHiddenElements: true })).toBeNull();

  const [letter] = lend.mock.lastCall!;
  const answers: unknown[] = [];
  await act(async () =>
    answers.push(...['王', ' '].map((text) => letter({ text, face: 'plain' }))),
  );
  const ink = { width: 2, height: 2, outlines: [[0, 0, 2, 0, 0, 2]] };
  await pageSays({ type: 'ready' });
  await pageSays({ type: 'lettered', id: mockHeard[0].id, ink });
  await pageSays({ type: 'lettered', id: mockHeard[1].id, ink: null });
  expect(mockHeard.map(({ order }) => order.text)).toEqual(['王', ' ']);
  expect(await Promise.all(answers)).toEqual([ink, null]);
});
