import type { LegalPage } from '@glassine/core/rules/legalPages';
import { PLAN_LIMITS, type Plan } from '@glassine/core/rules/plans';
import { formatBytes } from '@glassine/core/rules/sizes';

/** Each field is plain text. */
export interface Section {
  heading: string;
  rows?: Record<string, string>;
  steps?: string[];
  paragraphs?: string[];
  button?: { label: string; path: string };
}

export interface Wording {
  title: string;
  lead(operatorName: string): string;
  sections: Section[];
}

function limitsOf(plan: Plan): string {
  const { storageBytes, fileBytes } = PLAN_LIMITS[plan];
  return `${formatBytes(storageBytes)} of storage, and files up to ${formatBytes(fileBytes)} each.`;
}

const CANCEL_PRO =
  'Deleting your account does not cancel Pro. Cancel it in the App Store or Google Play, or billing will continue.';

const privacy: Wording = {
  title: 'Privacy',
  lead: (name) =>
    `Glassine is run by ${name}. Your work is encrypted before it leaves your device, and we never receive the keys. This page says what we do hold, and why.`,
  sections: [
    {
      heading: 'What we cannot read',
      paragraphs: [
        'Files, previews, the names of files and folders, titles, comments, brands, signatures and a studio’s records of its clients. We store these only in encrypted form, and cannot recover them for you.',
      ],
    },
    {
      heading: 'If you have an account',
      rows: {
        'Who you are':
          'Your email address, the name that you choose, and Apple’s or Google’s reference for you if you sign in with them.',
        'Your devices':
          'Their names, when each was last used, and where to send their notifications.',
        'The outline of your work':
          'The sizes and types of files, how they are arranged, the settings of your links, and when things happened.',
        'People you name':
          'The email addresses of your team, your links’ recipients and your signers.',
        Pro: 'The store’s reference for your subscription, and its dates. We never see your payment details.',
      },
    },
    {
      heading: 'If you were sent a link',
      rows: {
        'Who you are':
          'Any name that you give, your browser’s language, and your email address if the link asks for it.',
        'What you do':
          'When you open, download, upload or comment, and which photos you heart, pick, approve or hide. The studio sees this too.',
        'When you sign':
          'The time, your IP address and your browser. They go on the signed document’s certificate.',
      },
      paragraphs: [
        'The studio that sent the link decides what it shares and keeps. Ask it about a photograph or a document, since we cannot see either.',
      ],
    },
    {
      heading: 'Why we hold it',
      paragraphs: [
        'Only to provide the service that you asked for, and to keep it safe. We count requests by IP address to stop guessing and spam, and soon discard the counts.',
        'There are no adverts, analytics, trackers or cookies, and we sell nothing about you. Your device stores what it needs to keep you signed in and to work offline.',
      ],
    },
    {
      heading: 'Who else handles it',
      rows: {
        'Our hosting and mail providers':
          'They store all of the above for us, and carry our emails. No email from us holds a file, a title or a share link.',
        'Your device’s notification service':
          'Apple, Google or your browser’s maker. A notification names a client and what they did, and nothing of the work.',
        'Apple and Google': 'If you sign in or subscribe through them, under their own policies.',
      },
      paragraphs: ['We disclose what we hold to anyone else only when the law requires it.'],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'Until the studio deletes it, or deletes its account. Files stay in Recently Deleted for 30 days, and a record of changes to who has access for 90. A copy may remain in our backups until those are replaced.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'You can export your work, change your name and delete your account in the app. Write to us to see, correct or erase anything else, or to object to our use of it. You can also complain to your data protection authority.',
      ],
    },
  ],
};

const terms: Wording = {
  title: 'Terms',
  lead: (name) =>
    `These terms are between you and ${name}. You accept them by making a Glassine account, or by using a link that someone sent you.`,
  sections: [
    {
      heading: 'Your work stays yours',
      paragraphs: [
        'We take no rights in it. You allow us only to store it in encrypted form, and to deliver it to the people you choose.',
      ],
    },
    {
      heading: 'Keep your Emergency Kit',
      paragraphs: [
        'Only your devices and your recovery phrase hold your key. If you lose them all, nobody can recover your files. Keep your own copy of anything that you cannot replace.',
        'Whoever has a link can open it, unless you add a passcode or name its recipients. Ending a link does not take back what was downloaded.',
      ],
    },
    {
      heading: 'Fair use',
      paragraphs: [
        'Store and share only what you have the right to. Do not use Glassine for unlawful or abusive material, to harass or spam anyone, or to get round its limits. You are responsible for your team’s use of your workspaces.',
        'To report misuse, write to us. We may end a link or close an account that breaks these terms.',
      ],
    },
    {
      heading: 'Free and Pro',
      rows: {
        Free: limitsOf('free'),
        Pro: `${limitsOf('pro')} Your brand is on your clients’ pages.`,
      },
      paragraphs: [
        'Pro is a subscription, sold by the App Store or Google Play. The store charges you when you confirm, and again each month or year unless you cancel there at least a day before. Pro lasts to the end of the period that you paid for. The store decides refunds.',
        'When Pro ends, nothing is deleted. Uploads over the Free limits are paused, and your brand is hidden until you subscribe again.',
      ],
    },
    {
      heading: 'Signatures',
      paragraphs: [
        'Glassine records simple electronic signatures, with evidence of who signed and when. We are no party to what is signed. Whether such a signature is enough for your document is for you to check.',
      ],
    },
    {
      heading: 'Our responsibility',
      paragraphs: [
        'We run Glassine with reasonable care, but cannot promise that it is always available or free of faults. As far as the law allows, we are not liable for lost business or other indirect loss. Nothing here limits your rights as a consumer.',
      ],
    },
    {
      heading: 'Leaving, and changes',
      paragraphs: [
        `You can delete your account at any time. ${CANCEL_PRO}`,
        'If these terms change, this page shows the new ones. They apply only from then on.',
      ],
    },
  ],
};

const deleteAccount: Wording = {
  title: 'Delete your account',
  lead: (name) =>
    `You can delete your Glassine account with ${name} yourself, on your phone or in this browser. It happens at once, and cannot be undone.`,
  sections: [
    {
      heading: 'How',
      steps: [
        'Sign in and unlock. To keep your work, use Export in Settings first.',
        'Open Settings, then Delete account.',
        'Type your email address, and choose Delete my account.',
      ],
      paragraphs: [CANCEL_PRO],
      button: { label: 'Go to Delete account', path: '/settings/delete-account' },
    },
    {
      heading: 'What happens',
      rows: {
        Deleted:
          'Your email address, name, keys, devices, brand and team. Your own workspaces too, with every file, gallery, link and signed document, and what your clients did there.',
        Kept: 'What you added to other studios stays with them. We keep codes that name nobody: one for each link, so that it can say it has ended, and for two years one for each device, so that it erases its key. A copy of the rest may remain in our backups until those are replaced.',
      },
    },
    {
      heading: 'If you can’t unlock',
      paragraphs: [
        'Sign in, choose “I’ve lost my phrase”, then Start over. Your files are deleted after 7 days, and you can then sign in to delete the empty account.',
      ],
    },
  ],
};

export const WORDING: Record<LegalPage, Wording> = {
  privacy,
  terms,
  'delete-account': deleteAccount,
};
