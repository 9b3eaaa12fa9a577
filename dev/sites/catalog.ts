export type FeedFormat = 'rss' | 'atom' | 'json';
export type ImageMotif = 'hills' | 'waves' | 'skyline' | 'orbits' | 'tiles';

export interface SampleSite {
  /** The site is served under `/<slug>/`. */
  slug: string;
  title: string;
  tagline: string;
  /** The folder that a seeded account files the site under. */
  folder: string;
  format: FeedFormat;
  hue: number;
  motif: ImageMotif;
  postIntervalHours: number;
  /** One article for each headline, newest first. */
  headlines: string[];
  paragraphs: string[];
  /** External sites that the articles link to, in rotation. */
  linkedDomains: string[];
  /** Adds a second feed that carries every fifth article. */
  hasHighlightsFeed?: boolean;
}

/** Fills each template's "%" with each subject, ordered so that neighbours share neither. */
function combineHeadlines(templates: string[], subjects: string[]): string[] {
  return templates.flatMap((_template, round) =>
    subjects.map((subject, index) => {
      const headline = (templates[(index + round) % templates.length] ?? '%').replace('%', subject);
      return headline.charAt(0).toUpperCase() + headline.slice(1);
    }),
  );
}

export const SAMPLE_SITES: SampleSite[] = [
  {
    slug: 'harbour-dispatch',
    title: 'Harbour Dispatch',
    tagline: 'Daily news from the imaginary port of Saltmere',
    folder: 'News',
    format: 'rss',
    hue: 205,
    motif: 'waves',
    postIntervalHours: 7,
    hasHighlightsFeed: true,
    headlines: combineHeadlines(
      [
        'Council backs a new plan for %',
        '% reopens a month ahead of schedule',
        'What the spring budget means for %',
        'In pictures: a day at %',
      ],
      [
        'the east pier',
        'the fish market',
        'the tidal pool',
        'the old customs house',
        'the ferry terminal',
        'the lighthouse museum',
        'the ropewalk',
        'the swing bridge',
        'the dry dock',
        'the seafront library',
      ],
    ),
    paragraphs: [
      'The vote came shortly before midnight, after three hours in which nearly everyone in the public gallery had a turn at the microphone.',
      'Work has to fit around the tides, which leaves crews about five hours a day and explains the floodlights on the quay.',
      'Traders say that footfall has doubled since the morning ferry was added, and several now open an hour earlier to meet it.',
      'The original drawings turned up in a chart drawer last winter, and they show that the foundations go far deeper than anyone had assumed.',
      'Most of the money comes from mooring fees, with the rest from a coastal fund that has to be spent within two years.',
      'Residents can see the plans at the town hall until the end of the month, and leave comments in the blue box by the door.',
      'A trial over the summer will decide whether the longer opening hours stay for good.',
    ],
    linkedDomains: ['open-tides.example', 'city-atlas.example', 'weather-desk.example'],
  },
  {
    slug: 'stack-trace',
    title: 'Stack Trace Daily',
    tagline: 'Notes from a software team that does not exist',
    folder: 'Technology',
    format: 'atom',
    hue: 262,
    motif: 'tiles',
    postIntervalHours: 9,
    headlines: combineHeadlines(
      [
        'How we made % ten times faster',
        'The bug that hid in % for six years',
        '%, explained with index cards',
        'What we learned from rewriting %',
      ],
      [
        'the search index',
        'our job queue',
        'the build cache',
        'the date parser',
        'offline sync',
        'the rate limiter',
        'our image pipeline',
        'the query planner',
        'the undo stack',
      ],
    ),
    paragraphs: [
      'The profile was blunt: four fifths of the time went into work whose result was thrown away a moment later.',
      'It only failed on the last day of a month, on a slow disk, with two writers, which is why every test had passed.',
      'We began by writing down what the old code promised, and found three promises that nobody had meant to make.',
      'Batching changed more than any clever algorithm did. Five hundred rows a statement turned minutes into seconds.',
      'The fix is eleven lines long. The test that proves it is ninety, and we consider that the right proportion.',
      'We ran both versions side by side for a fortnight and compared every answer before switching the old one off.',
      'If we did it again, we would measure first and hold the design meeting afterwards.',
    ],
    linkedDomains: [
      'plain-protocols.example',
      'city-atlas.example',
      'benchmark-club.example',
      'open-tides.example',
    ],
  },
  {
    slug: 'interchange',
    title: 'The Interchange',
    tagline: 'Trams, trains and streets in a made-up city',
    folder: 'News',
    format: 'json',
    hue: 14,
    motif: 'skyline',
    postIntervalHours: 16,
    headlines: combineHeadlines(
      [
        'Ridership on % hits a record',
        'A new timetable for %',
        '%: five questions answered',
        'We rode % from end to end',
      ],
      [
        'the circle line',
        'the night bus',
        'the hill tram',
        'the airport shuttle',
        'the river taxi',
        'the coast sleeper',
        'the cable car',
        'the orchard branch',
        'the crosstown express',
      ],
    ),
    paragraphs: [
      'A service that comes every eight minutes needs no timetable, and passengers have noticed.',
      'The slowest stretch is only four hundred metres long, and one traffic light accounts for most of it.',
      'Level boarding saves about twenty seconds a stop, which adds up to a whole extra vehicle over the day.',
      'Weekend trips now outnumber weekday commutes, a pattern that the planners did not expect for another decade.',
      'The new signs show where to stand for the nearest exit, and the crowd on the stairs has visibly thinned.',
    ],
    linkedDomains: ['city-atlas.example', 'weather-desk.example'],
  },
  {
    slug: 'small-telescope',
    title: 'Small Telescope',
    tagline: 'The night sky from a fictional back garden',
    folder: 'Science',
    format: 'atom',
    hue: 232,
    motif: 'orbits',
    postIntervalHours: 60,
    headlines: [
      'Four moons of Jupiter, and how to tell them apart',
      'The best hour for the Moon is not when it is full',
      'A star chart that fits in a coat pocket',
      'Why faint things appear when you look away',
      'Double stars for a bright city sky',
      'Keeping dew off a mirror with a camping mat',
      'Sketching the Orion Nebula in pencil',
      'What binoculars do better than any telescope',
      'Counting meteors from a deckchair',
      'A month of cloud, and what I read instead',
    ],
    paragraphs: [
      'Give your eyes twenty minutes in the dark and the sky roughly doubles its stock of stars.',
      'Start with the lowest magnification that you have. Finding the thing is most of the work, and a wide field forgives a lot.',
      'Steady air matters more than clear air, and the hazy nights that look hopeless are often the sharpest.',
      'A drawing takes ten minutes and makes you see details that a glance through the eyepiece never would.',
      'Put the telescope outside an hour early, so that the mirror has cooled by the time you have found your gloves.',
    ],
    linkedDomains: ['weather-desk.example', 'sky-almanac.example', 'open-tides.example'],
  },
  {
    slug: 'slow-oven',
    title: 'The Slow Oven',
    tagline: 'Unhurried cooking from an invented kitchen',
    folder: 'Living',
    format: 'rss',
    hue: 34,
    motif: 'tiles',
    postIntervalHours: 84,
    headlines: [
      'White beans, rosemary and a whole afternoon',
      'The loaf that proves while you sleep',
      'Roast pears with almost nothing on them',
      'One pot of stock, four weeknight suppers',
      'In defence of the overcooked leek',
      'Marmalade for people with small saucepans',
      'A tomato sauce that takes care of itself',
      'Rice pudding, with the skin',
    ],
    paragraphs: [
      'There is about ten minutes of work in this, spread so thinly over three hours that you will hardly notice it.',
      'Salt early and taste late. Most of what goes wrong in between can be put right with a squeeze of lemon.',
      'Use the heaviest pot that you own, and resist lifting the lid until the kitchen starts to smell of dinner.',
      'It is better on the second day, so make more than seems sensible.',
      'Serve it warm rather than hot, with bread for the edges of the dish.',
    ],
    linkedDomains: ['seed-library.example', 'city-atlas.example'],
  },
  {
    slug: 'field-margin',
    title: 'Field Margin',
    tagline: 'A nature diary of a valley on no map',
    folder: 'Science',
    format: 'json',
    hue: 140,
    motif: 'hills',
    postIntervalHours: 96,
    headlines: [
      'The otters are back under the mill bridge',
      'How to date a hedge by counting its shrubs',
      'Ten thousand starlings and one falcon',
      'A pond, one year after the digger left',
      'Lichens of the north wall',
      'Who made these tracks?',
      'The oak that keeps its leaves all winter',
    ],
    paragraphs: [
      'The frost held until ten, and everything that had crossed the lower meadow overnight had signed its name.',
      'Sit still for a quarter of an hour and the wood forgets about you, beginning with the wrens.',
      'Nothing was planted here. The seeds were already in the soil, some of them for fifty years.',
      'The river has dropped by a hand since Sunday, leaving a ribbon of silt that records every visitor.',
      'This is the ninth year of counting along the same path, and the first in which the numbers went up.',
    ],
    linkedDomains: ['open-tides.example', 'seed-library.example', 'weather-desk.example'],
  },
  {
    slug: 'counterform',
    title: 'Counterform',
    tagline: 'Occasional essays from a pretend type foundry',
    folder: 'Design',
    format: 'atom',
    hue: 340,
    motif: 'tiles',
    postIntervalHours: 340,
    headlines: [
      'The space inside the letter does the work',
      'Why road signs are drawn for the rain',
      'A short history of the ampersand',
      'Sixty-six characters to a line',
    ],
    paragraphs: [
      'Readers never see a typeface that is working. They see the sentence, and then what the sentence is about.',
      'A circle has to be drawn slightly taller than a square to look the same size, and the whole craft follows from that.',
      'Print the page, pin it to the far wall and squint. Whatever you notice first is the thing to fix.',
      'Spacing takes longer than drawing, and nobody will ever compliment you on it.',
      'Every convention here was once a workaround for a tool that no longer exists.',
    ],
    linkedDomains: ['plain-protocols.example', 'city-atlas.example'],
  },
  {
    slug: 'footpath',
    title: 'Letters from the Footpath',
    tagline: 'Rare dispatches from walks that never happened',
    folder: 'Living',
    format: 'rss',
    hue: 176,
    motif: 'hills',
    postIntervalHours: 500,
    headlines: [
      'Nine days along the salt road',
      'The hut at the top of the pass',
      'Everything I carried and did not use',
    ],
    paragraphs: [
      'The path leaves the village between two barns and does not meet another road for three days.',
      'By the second morning the pack had stopped being luggage and become a kind of weather.',
      'The map promised a spring at the saddle, and for once the map was being modest.',
      'Somebody had left dry kindling and half a candle, so I left the rest of my tea.',
      'The bus home covered the whole walk in fifty minutes, which I tried not to take personally.',
    ],
    linkedDomains: ['weather-desk.example', 'sky-almanac.example'],
  },
];
