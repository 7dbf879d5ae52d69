import {formatTokenMarker} from '../../src/formats/tokens';
import {SAMPLE_MEDIA} from './media';

function getMarker(mediaKey) {
  return formatTokenMarker(SAMPLE_MEDIA[mediaKey]);
}

export const SAMPLE_NOTES = [
  {
    title: 'Kettle on at Five',
    directoryPath: 'Winter record',
    ageInHours: 0.1,
    body: `## Verse
Frost along the gate, nobody is driving
I leave the porch light on *for no one*
${getMarker('verseMelody')}
${getMarker('introRiff')}
## Chorus
So let it **sing**, let it boil over
I was never good at quiet

- [x] Capo on 2
- [ ] Find a rhyme for “driving”
${getMarker('riffTake')}
`,
  },
  {
    title: 'Paper Boats',
    directoryPath: 'Winter record/Demos',
    ageInHours: 1.6,
    body: `Fold the morning into quarters
Crease it with your thumb
Set it on the gutter water
See how far we’ve come
${getMarker('boatsChorus')}
`,
  },
  {
    title: 'Shopping',
    directoryPath: 'Lists',
    ageInHours: 23,
    body: `- [ ] Oat milk
- [ ] Lemons
- [ ] Ginger
- [ ] Honey
- [x] Coffee
- [x] Bin bags
`,
  },
  {
    title: 'Harbour Lights',
    directoryPath: 'Winter record/Demos',
    ageInHours: 51,
    body: `## Verse
Salt on the window, the ferry running late
Your coat on the radiator, steaming while we wait
${getMarker('harbourPicking')}
## Chorus
Don’t close the café, don’t stack the chairs
There’s one more boat, and she’s out there
${getMarker('harbourTurnaround')}
`,
  },
  {
    title: 'Before Saturday’s gig',
    directoryPath: 'Lists',
    ageInHours: 76,
    body: `- [ ] New strings
- [ ] Spare capo
- [x] 9 V battery

Load in at six, by the side door.
`,
  },
  {
    title: 'Waltz in 6/8',
    directoryPath: 'Winter record/Demos',
    ageInHours: 122,
    body: `Slower than you think, then slower
${getMarker('waltzFigure')}
Am              F
One for the landing, two for the stair
`,
  },
  {
    title: 'Borrowed Ladder',
    directoryPath: 'Co-writes',
    ageInHours: 220,
    body: `## Verse
I’ve had your ladder since the first of May
I only ever climb it to look your way

*Noor has the second verse.*
`,
  },
  {
    title: 'Low Tide',
    directoryPath: 'Winter record/Finished',
    ageInHours: 315,
    body: `Everything you left is showing
Bicycle and anchor chain
I could name them without going
Down the harbour steps again
${getMarker('tideDemo')}
`,
  },
  {
    title: 'Titles to use some day',
    directoryPath: '',
    ageInHours: 820,
    body: `- The Long Way Round the Reservoir
- Second-Hand Weather
- Nobody’s Tuesday
`,
  },
  {
    title: 'Night Bus Home',
    directoryPath: 'Co-writes',
    ageInHours: 1400,
    body: `Top deck, front seat, the city in a jar
You drew a door on the window and left it ajar
`,
  },
  {
    title: 'The Last Warm Day',
    directoryPath: 'Winter record/Finished',
    ageInHours: 2300,
    body: `We ate outside with our jackets on
And called it summer till the light was gone
`,
  },
];
