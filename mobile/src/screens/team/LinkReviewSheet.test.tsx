import type { MemberLink } from '@glassine/core/api/contracts/team';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { testFolder } from '../../../../dev/testing/libraryItems';
import { renderWithApp } from '../../../jest/renderWithApp';
import { press } from '../../../jest/sharing';
import { LinkReviewSheet } from './LinkReviewSheet';

const folder = testFolder('Day 2');

const linkTo = (id: string, recipients: string[], more: Partial<MemberLink> = {}): MemberLink => ({
  id,
  workspaceId: folder.workspaceId,
  targetType: 'folder',
  firstTargetId: folder.id,
  targetCount: 1,
  recipients,
  addedByThem: recipients.slice(1),
  isMadeByThem: true,
  isReplacementApproved: false,
  createdAt: 1,
  ...more,
});

test.each([0, 200])(
  'the owner’s choices are sent, with %i more links kept at once',
  async (more) => {
    const shown = ['anna@example.com', 'jonas@elsewhere.example'];
    const contract = { targetType: 'signature', firstTargetId: 'contract' } as const;
    const links = [
      linkTo('addressed', shown),
      ...['li', 'ola'].map((signer) => linkTo(signer, [`${signer}@example.com`], contract)),
      linkTo('open', []),
      ...Array.from({ length: more }, (_, index) => linkTo(`more ${index}`, [])),
    ];
    const onConfirm = jest.fn(async (..._: unknown[]) => undefined);
    const review = {
      title: 'Remove Jonas?',
      message: '',
      confirmLabel: 'Remove',
      links,
      onConfirm,
    };
    await renderWithApp(<LinkReviewSheet review={review} onClosed={jest.fn()} />, {
      library: { items: [folder] },
    });
    await screen.findByText('Opens only for li@example.com, ola@example.com');

    await press('jonas@elsewhere.example', 'checkbox');
    await press('Keep all');
    fireEvent.press(screen.getAllByRole('radio', { name: 'Replace' })[1]!);
    await press('Remove');

    await waitFor(() => expect(onConfirm).toHaveBeenCalledTimes(1));
    expect(onConfirm.mock.lastCall![1]).toEqual([
      { id: 'addressed', keep: true, shown, dropped: ['jonas@elsewhere.example'] },
      { id: 'li', keep: false, shown: ['li@example.com'], dropped: [] },
      { id: 'ola', keep: false, shown: ['ola@example.com'], dropped: [] },
      ...links.slice(3).map(({ id }) => ({ id, keep: true, shown: [], dropped: [] })),
    ]);
  },
);
