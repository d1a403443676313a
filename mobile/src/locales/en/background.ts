export const background = {
  /** What Home says when a task keeps failing: what is held up, and what is safe meanwhile. */
  tasks: {
    keepJournal: {
      title: 'This device can’t keep its record of revoked links',
      detail: 'They stay revoked. The record is needed only if Glassine is restored from a backup.',
    },
    adoptDrops: {
      title: 'Files from clients can’t be added to your Library',
      detail: 'Whatever they sent is safe. Glassine keeps trying.',
    },
    retryDrops: {
      title: 'Something that a client sent won’t open',
      detail: 'It’s being kept, and Glassine keeps trying. Its request shows who sent it.',
    },
    settleGrants: {
      title: 'Your links may be missing your newest files',
      detail: 'Clients still see everything from before. Glassine keeps trying.',
    },
    brandLinks: {
      title: 'Your brand can’t be added to some older links',
      detail: 'They all still open. Their passcode pages show your name until then.',
    },
    partRecords: {
      title: 'Your older files can’t be brought up to date',
      detail:
        'They all still open, but their links may reveal earlier names. Glassine keeps trying.',
    },
    upgradeGalleries: {
      title: 'Some older galleries can’t be updated',
      detail: 'Clients see them as before. Glassine keeps trying.',
    },
    checkSignatures: {
      title: 'New signatures can’t be checked',
      detail: 'Nobody needs to sign again. The signed PDF follows once the check is done.',
    },
    uploadReleases: {
      title: 'What was signed in person can’t be uploaded',
      detail: 'It’s safe on this device, and Glassine keeps trying.',
    },
    keepTemplates: {
      title: 'Your templates can’t be stored on this device',
      detail: 'Until they are, signing in person needs a connection.',
    },
    keepPdfFrame: {
      title: 'This browser can’t store what it needs to show PDFs',
      detail: 'Until it does, signing in person needs a connection.',
    },
    rotateKeys: {
      title: 'Changes to your team can’t be finished',
      detail: 'Anyone you removed is locked out, but their links may not be replaced yet.',
    },
    latePictures: {
      title: 'Some previews couldn’t be made',
      detail: 'The originals are safe, and clients can still download them.',
    },
    lateFacts: {
      title: 'Stars and credits can’t be read from your older files',
      detail: 'The files themselves are safe, and clients see them as before.',
    },
    fillThumbnails: {
      title: 'A folder’s thumbnails can’t be fetched ahead',
      detail: 'They still load as you scroll to them. Glassine keeps trying.',
    },
    followKept: {
      title: 'What you keep on this device can’t be brought up to date',
      detail: 'It still opens offline, as it was. Glassine keeps trying.',
    },
    keepComments: {
      title: 'A kept gallery’s comments can’t be stored on this device',
      detail: 'The newest may be missing offline. Glassine keeps trying.',
    },
    fetchKept: {
      title: 'Not all that you chose to keep is on this device',
      detail: 'What has arrived opens offline. Glassine keeps trying.',
    },
    drawWatermarks: {
      title: 'Some photos can’t be watermarked',
      detail: 'Watermarked links never show them clean. Glassine keeps trying.',
    },
    cutCovers: {
      title: 'A gallery’s cover can’t be prepared for phones',
      detail: 'Clients still see it, a moment later. Glassine keeps trying.',
    },
    placeUploads: {
      title: 'Uploads aren’t reaching their gallery',
      detail: 'They’re in your Library, but clients can’t see them yet.',
    },
    keepInStep: {
      title: 'A gallery can’t keep in step with its folder',
      detail: 'The files are safe in the folder. Glassine keeps trying.',
    },
    resumeUploads: {
      title: 'Uploads that are waiting can’t be started',
      detail: 'They stay in the queue. Glassine keeps trying.',
    },
    claimPurchases: {
      title: 'Your purchase hasn’t reached your account',
      detail: 'You won’t be charged again. Glassine keeps trying.',
    },
  },
  server: {
    title: 'Glassine’s server is having trouble',
    detail: 'Nothing is lost. Files, links and signatures catch up once it’s back.',
  },
  see: {
    requests: 'See requests',
    links: 'See links',
    signatures: 'See signatures',
    plan: 'See your plan',
  },
  recovered: 'That worked',
  stillFailing: 'That still didn’t work',
  diagnostics: {
    copy: 'Copy diagnostics',
    hint: 'For reporting a problem. It holds no names, addresses or keys.',
    copied: 'Diagnostics copied',
  },
} as const;
