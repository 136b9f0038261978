export const lookup = {
  searches: { web: 'Web', encyclopedia: 'Encyclopedia', knowledge: 'Knowledge engine' },
  settings: {
    title: 'Search selected text',
    footer: 'The selected text takes the place of %s. Clear an address to get the usual one back.',
    address: 'Address',
    wrong: 'Give an http or https address with %s after the site’s name.',
  },
  define: {
    title: 'Define',
    tooLong: 'Select a word or a short phrase to define',
    missing: (term: string) => `The built-in English dictionary has no entry for “${term}”.`,
    failed: (cause: string) => `Could not open the dictionary: ${cause}`,
    parts: { noun: 'noun', verb: 'verb', adjective: 'adjective', adverb: 'adverb' },
    credit: 'WordNet 3.1, © Princeton University',
  },
  speech: {
    speak: 'Speak',
    listen: 'Listen',
    title: 'Reading aloud',
    pause: 'Pause',
    resume: 'Resume',
    stop: 'Stop',
    rate: (rate: number) => `${rate}×`,
    speed: (rate: number) => `Speed, ${rate}×`,
    noText: 'There is no text to read from here on. A scan needs Recognise text first.',
    noVoice: 'The device could not speak. Check that it has a voice for this language.',
  },
} as const;
