import type { ColourFamily } from '@home-saree/domain/rules/sarees';

// The Hindi and Tamil words here are model-labelled, and await a native speaker's review.

/** Words that mean one thing. Spellings that only sound alike need no entry: `soundOf` joins those. */
export const synonyms = [
  'kanjivaram kanchipuram kanchivaram kancheepuram conjeevaram kanchi कांजीवरम कांचीपुरम காஞ்சிபுரம் காஞ்சி',
  'banarasi benarasi banaras benares varanasi बनारसी பனாரஸ் பனாரசி',
  'bandhani bandhej bandini बांधनी बंधेज பாந்தினி',
  'ikat इकत இக்கத்',
  'tussar tasar tusser kosa टसर டசர்',
  'mysore mysuru मैसूर மைசூர்',
  'chanderi चंदेरी சந்தேரி',
  'paithani पैठणी पैठनी பைத்தானி',
  'patola पटोला படோலா',
  'leheriya lehariya lahariya लहरिया',
  'pochampally pochampalli पोचमपल्ली போச்சம்பள்ளி',
  'zari jari ज़री जरी ஜரி ஜரிகை',
  'silk resham reshmi pattu रेशम रेशमी सिल्क பட்டு சில்க்',
  'cotton sooti paruthi सूती कॉटन பருத்தி காட்டன்',
  'georgette जॉर्जेट ஜார்ஜெட்',
  'chiffon shifon शिफॉन ஷிஃபான் சிஃபான்',
  'linen लिनन லினன்',
  'organza ऑर्गेंजा ஆர்கன்சா',
  'wedding bridal marriage shaadi kalyanam शादी विवाह திருமணம் திருமண கல்யாணம் கல்யாண',
  'festival festive tyohar pandigai त्योहार பண்டிகை',
  'office work ऑफिस அலுவலகம்',
  'everyday daily casual रोज़ தினசரி',
  'red lal sivappu sigappu लाल சிவப்பு சிகப்பு',
  'pink gulabi गुलाबी இளஞ்சிவப்பு பிங்க்',
  'orange narangi नारंगी ஆரஞ்சு',
  'yellow peela peeli manjal पीला पीली மஞ்சள்',
  'green hara hari pachai हरा हरी பச்சை',
  'blue neela neeli neelam नीला नीली நீலம் நீல',
  'purple baingani jamuni ootha बैंगनी जामुनी ஊதா',
  'gold golden sunehra sunehri thangam सुनहरा सुनहरी தங்கம் தங்க',
  'white safed vellai सफ़ेद सफेद வெள்ளை',
  'grey gray sleti sambal स्लेटी சாம்பல்',
  'brown bhura bhuri pazhuppu भूरा भूरी பழுப்பு',
  'black kala kali karuppu काला काली கருப்பு',
  'maroon mehroon arakku मैरून மெரூன் அரக்கு',
];

/** Every listing is a saree, so these narrow nothing. */
export const fillers = 'saree sarees sari saris pudavai selai साड़ी साडी புடவை சேலை with and for in';

/** The shades that each colour filter also finds. */
export const shades: Record<ColourFamily, string> = {
  red: 'maroon crimson scarlet ruby wine sindoor vermilion burgundy cherry',
  pink: 'rani rose magenta fuchsia blush peach coral',
  orange: 'saffron rust tangerine terracotta coral',
  yellow: 'mustard turmeric lemon ochre haldi',
  green: 'emerald olive mint sage teal mehendi lime',
  blue: 'navy indigo teal turquoise aqua cobalt',
  purple: 'violet lavender lilac plum mauve aubergine',
  gold: 'champagne',
  white: 'ivory cream ecru pearl',
  grey: 'silver charcoal slate ash',
  brown: 'beige coffee chocolate tan copper bronze',
  black: 'ebony',
};
