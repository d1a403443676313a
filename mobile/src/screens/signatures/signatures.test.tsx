import { getRowChanges } from '@glassine/core/api/contracts/sync';
import type { Api } from '@glassine/core/api/transport/client';
import { offline } from '@glassine/core/api/errors';
import {
  recordHandOver,
  remindSigner,
  signatureRequestRow,
} from '@glassine/core/api/contracts/signatures';
import { DAY } from '@glassine/core/clock';
import { countersign, loadAnswersSoFar, loadHand } from '@glassine/core/signatures/countersign';
import { startFrom } from '@glassine/core/signatures/draft';
import { readDocument, storeDocument } from '@glassine/core/signatures/documents';
import { openRequest } from '@glassine/core/signatures/requests';
import { sendRequest } from '@glassine/core/signatures/sendRequest';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_WORKSPACE_ID as workspaceId } from '../../../../dev/testing/libraryItems';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press, rowChanges, type } from '../../../jest/sharing';
import { toast } from '../../components/feedback/toast';
import { RequestForm } from './compose/RequestForm';
import { SignatureScreen } from './detail/SignatureScreen';
import { SignaturesList } from './SignaturesList';

// These talk to the server, and are tested against a real one.
jest.mock('@glassine/core/signatures/countersign');
jest.mock('@glassine/core/signatures/documents');
jest.mock('@glassine/core/signatures/requests');
jest.mock('@glassine/core/signatures/sendRequest');
jest.mock('@glassine/core/signatures/templates');
jest.mock('../../state/uploads/useUploads', () => ({ useUploads: () => ({}) }));

const gives = (work: unknown, value: unknown) =>
  (work as jest.Mock).mockReset().mockResolvedValue(value);
const LINK = 'https://glassine.test/s/one#secret';
const document = {
  fileId: 'file',
  key: '',
  name: 'Release.pdf',
  sizeBytes: 900,
  pageCount: 1,
  hasSeal: false,
  fileHash: 'a'.repeat(64),
};
const layout = { title: 'Model release', document, signerCount: 1, countersign: false, fields: [] };

const signerWith = (facts = {}) => ({
  seat: 0,
  email: 'ana@example.com',
  linkId: 'link',
  status: 'sent',
  handedOverAt: 1,
  remindedAt: null,
  confirmedAt: null,
  exposedAt: null,
  viewedAt: null,
  answeredAt: null,
  ...facts,
});

const requestWith = (facts = {}) => ({
  id: 'request',
  workspaceId,
  createdBy: 'mara',
  title: 'Model release',
  document,
  emails: ['ana@example.com'],
  status: 'sent',
  createdAt: 1,
  expiresAt: Date.now() + 26.5 * DAY,
  signedAt: null,
  invalidAt: null,
  signedFileId: null,
  signers: [signerWith()],
  ...facts,
});

let listed: { id: string }[] = [];
const call = jest.fn(async (endpoint: unknown) => {
  if (endpoint === getRowChanges) return rowChanges({ signatures: listed });
  const known: unknown[] = [recordHandOver, remindSigner];
  if (!known.includes(endpoint)) throw offline();
  return { workspaceId };
});
const options = { api: { call } as unknown as Api, profile: { id: 'mara' } };
const callsTo = (endpoint: unknown) => call.mock.calls.filter(([called]) => called === endpoint);

beforeEach(() => {
  call.mockClear();
  // The feed carries requests as they are once opened.
  jest.spyOn(signatureRequestRow, 'safeParse').mockImplementation((data) => ({ data }) as never);
  jest.mocked(openRequest).mockImplementation(async (_cipher, _keyring, row) => row as never);
  gives(readDocument, Uint8Array.of(1));
  gives(storeDocument, document);
  gives(sendRequest, { id: 'request', urls: [LINK] });
  jest.spyOn(toast, 'success').mockImplementation(() => undefined);
  jest.spyOn(toast, 'error').mockImplementation(() => undefined);
});

describe('the list', () => {
  it('says where each request stands, and calls none signed before it has been checked', async () => {
    const stages = {
      'Not sent': { signers: [signerWith({ handedOverAt: null })] },
      Expired: { expiresAt: Date.now() - 1 },
      Checking: { status: 'signed' },
      Signed: { status: 'signed', signedFileId: 'signed' },
      Invalid: { status: 'signed', invalidAt: 1 },
    };
    listed = Object.entries(stages).map(([id, facts]) => requestWith({ id, ...facts }));
    await renderWithApp(<SignaturesList />, options);
    const pills = await screen.findAllByText(new RegExp(`^(${Object.keys(stages).join('|')})$`));
    const [filter, ...shown] = pills.map(({ props }) => props.children);
    expect([filter, shown]).toEqual(['Signed', Object.keys(stages)]);
  });

  it('shows a viewer no request and no way to make one', async () => {
    await renderWithApp(<SignaturesList />, { ...options, library: { role: 'viewer' } });
    await screen.findByText('Signatures are private');
    expect(screen.queryByRole('button', { name: 'Request a signature' })).toBeNull();
  });
});

describe('sending', () => {
  async function showForm(services = {}) {
    const shown = await renderWithApp(
      <RequestForm source={{ workspaceId }} start={startFrom(layout)} />,
      {
        ...options,
        services,
      },
    );
    await type('Signer’s email', ' Ana@Example.com ');
    return shown;
  }

  it.each([true, false])(
    'counts the link as handed over only if the mail went (%s)',
    async (went) => {
      const { services, navigated } = await showForm({ composeMail: jest.fn(async () => went) });
      await press('Send');
      await waitFor(() => expect(navigated).toHaveBeenCalled());
      expect(navigated.mock.lastCall[0].payload).toEqual({
        name: 'Signature',
        params: { id: 'request' },
      });
      expect(services.composeMail).toHaveBeenCalledWith({
        to: ['ana@example.com'],
        subject: 'Please sign: Model release',
        body: expect.stringContaining(LINK),
      });
      expect(callsTo(recordHandOver)).toHaveLength(went ? 1 : 0);
    },
  );

  it('keeps the address and the placed fields when sending fails', async () => {
    await showForm();
    await press(/^Place fields/);
    const spot = { page: 0, x: 0.5, y: 0.5, pageSize: { width: 640, height: 800 } };
    fireEvent(
      screen.getByLabelText('Release.pdf'),
      'message',
      JSON.stringify({ type: 'looking', spot }),
    );
    await press('Add field: Initials');
    await press('Done');

    jest.mocked(sendRequest).mockRejectedValueOnce(offline());
    await press('Send');
    await waitFor(() => expect(toast.error).toHaveBeenCalledWith(offline()));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
    await press('Send');
    await waitFor(() => expect(callsTo(recordHandOver)).toHaveLength(1));
    // One seed names one stored file.
    expect(new Set(jest.mocked(storeDocument).mock.calls.map((call) => call[3])).size).toBe(1);
    expect(jest.mocked(sendRequest).mock.lastCall?.[2]).toMatchObject({
      signers: [{ email: 'ana@example.com' }],
      fields: [{ kind: 'initials', seat: 0, x: 0.45, y: 0.475, required: true }],
    });
  });
});

describe('a request’s screen', () => {
  function showRequest(facts = {}) {
    listed = [requestWith(facts)];
    return renderWithApp(<SignatureScreen route={{ params: { id: 'request' } }} />, options);
  }

  it('offers the share sheet, and no reminder, until the link has been handed over', async () => {
    await showRequest({ signers: [signerWith({ handedOverAt: null })] });
    await screen.findByText('They don’t have their link yet');
    expect(screen.getByRole('button', { name: /Share/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remind' })).toBeNull();
  });

  it('shows the days left, and reminds the signer', async () => {
    await showRequest();
    await press('Remind');
    expect(screen.getByText('ana@example.com · 27 days left')).toBeOnTheScreen();
    await waitFor(() =>
      expect(call).toHaveBeenCalledWith(remindSigner, { params: { id: 'request', seat: 0 } }),
    );
  });

  it('countersigns with the saved signature, after consent and every required answer', async () => {
    const ink = { width: 2, height: 2, outlines: [[0, 0, 2, 0, 0, 2]] };
    const place = {
      seat: SENDER_SEAT,
      page: 0,
      x: 0,
      y: 0,
      width: 0.2,
      height: 0.1,
      required: true,
    };
    gives(loadHand, { name: { text: 'Mara Lindqvist' }, signature: ink, initials: ink });
    const fields = [
      { ...place, id: 'line', kind: 'signature' },
      { ...place, id: 'fee', kind: 'text', label: 'Fee' },
    ];
    gives(loadAnswersSoFar, { terms: { fields, signers: [{ seat: 0 }] }, signed: [] });
    await showRequest({ signers: [signerWith(), signerWith({ seat: SENDER_SEAT, linkId: null })] });

    await press('Countersign');
    expect(await screen.findByRole('button', { name: 'Sign document' })).toBeDisabled();
    await press('I agree to sign electronically', 'checkbox');
    await press('Sign document');
    expect(screen.getByText('Fill this in to sign.')).toBeOnTheScreen();
    expect(screen.getByText('Fee: Left empty')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Fee'), ' £400 ');
    expect(screen.getByText('Fee: £400')).toBeOnTheScreen();
    await press('Sign document');
    await waitFor(() => expect(countersign).toHaveBeenCalledTimes(1));
    expect(jest.mocked(countersign).mock.lastCall?.[2]).toMatchObject({
      signature: ink,
      ticked: ['line'],
      texts: { fee: { text: '£400' } },
    });
  });
});
