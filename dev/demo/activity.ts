export interface DemoChat {
  listingTitle: string;
  seeker: string;
  messages: [sender: string, text: string][];
}

/** Saved by the demo seeker. */
export const favoriteTitles = [
  'Calm grad house in University Heights',
  'Private room and bath for the summer',
  'Furnished studio, steps from the library',
  'Sunny room in a porch house',
];

export const demoReport = {
  reporter: 'arjun',
  listingTitle: 'Brick walk-up with a balcony',
  note: 'Asked me to wire a deposit before I could see the place.',
};

/** Oldest first. */
export const demoChats: DemoChat[] = [
  {
    listingTitle: demoReport.listingTitle,
    seeker: 'seeker',
    messages: [
      ['seeker', 'Hi! Could my friend and I tour this sometime this week?'],
      [
        'noah',
        "I'm out of the country so I can't show it. Wire the deposit by Western Union today and I'll mail you the keys.",
      ],
    ],
  },
  {
    listingTitle: 'Two-bedroom flat near the zoo',
    seeker: 'lucia',
    messages: [
      ['lucia', 'Hello! Can tenants plant things in the garden?'],
      ['poster', 'Yes, two of the raised beds come with the flat. We grew far too many tomatoes.'],
      ['lucia', 'That settles it. How much is heating in the winter?'],
    ],
  },
  {
    listingTitle: 'Sunny room in a porch house',
    seeker: 'seeker',
    messages: [
      ['seeker', 'Hi Maya, is there somewhere to keep a bike?'],
      ['maya', "There's a locked shed out back, with room for one more."],
      ['seeker', "Perfect, thanks. I'll let you know by the weekend."],
    ],
  },
  {
    listingTitle: 'Private room and bath for the summer',
    seeker: 'seeker',
    messages: [
      ['seeker', 'Hi Priya! Is the room still free for the whole summer?'],
      ['poster', 'It is! Are you staying for classes or for work?'],
      ['seeker', 'An internship downtown. Does the desk stay?'],
      ['poster', 'Desk, bed and bookcase all stay.'],
      ['poster', "Want to come and see it? I'm around most afternoons."],
    ],
  },
];
