import type { GuidePage } from '../../guide-page';

export const photosPages = {
  photos: {
    title: 'Add and view photos',
    intro: 'Each photo shows the bird’s age on the day it was taken.',
    steps: [
      'Open a bird and tap “Photos”.',
      'Tap “Take photo”, or “From library” to choose up to 20 at once.',
      'Tap a photo, or the paperclip in the Birds list, to fill the screen with it.',
      'Swipe to the next photo. Pinch or double-tap to zoom.',
    ],
    notes: [
      'If the age is wrong, tap the calendar under the photo and correct the day.',
      'Pedigeon keeps a scaled-down copy. The original in your library is not changed.',
      '“Photo is on another device” means that Cloud sync or a JSON export brought the entry without the picture. Import a full backup from that device to get it.',
    ],
  },
} satisfies Record<string, GuidePage>;
