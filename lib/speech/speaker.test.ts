import { createFakeSpeech } from '@/test/fakes/speech';

import { createSpeaker } from './speaker';

const REQUEST = { text: 'salamat', language: 'tl', rate: 1, onSubstituteVoice: () => undefined } as const;

it.each(['fil-PH', 'tl_PH', 'tgl'])('speaks Tagalog with the %s voice', async (voice) => {
  const speech = createFakeSpeech(['en-US', 'es-ES', voice]);
  await createSpeaker(speech).speakText(REQUEST);
  expect(speech.utterances).toEqual([{ text: 'salamat', voice, rate: 1 }]);
});

it('prefers a voice that works offline', async () => {
  const speech = createFakeSpeech(['fil-ph-x-network', 'fil-ph-x-local']);
  await createSpeaker(speech).speakText(REQUEST);
  expect(speech.utterances).toMatchObject([{ voice: 'fil-ph-x-local' }]);
});

it('prefers a natural iOS voice to an Eloquence voice', async () => {
  const identifiers = ['com.apple.eloquence.ja-JP.Eddy', 'com.apple.voice.compact.ja-JP.Kyoko'];
  const speech = createFakeSpeech();
  speech.getVoices = async () => identifiers.map((identifier) => ({ identifier, language: 'ja-JP' }));
  await createSpeaker(speech).speakText({ ...REQUEST, language: 'ja' });
  expect(speech.utterances).toMatchObject([{ voice: 'com.apple.voice.compact.ja-JP.Kyoko' }]);
});

it('reports a substitute voice once', async () => {
  const speaker = createSpeaker(createFakeSpeech(['id-ID']));
  const onSubstituteVoice = jest.fn();
  await speaker.speakText({ ...REQUEST, onSubstituteVoice });
  await speaker.speakText({ ...REQUEST, onSubstituteVoice });
  expect(onSubstituteVoice).toHaveBeenCalledTimes(1);
});

it('rejects Japanese when no Japanese voice is installed', async () => {
  const speaker = createSpeaker(createFakeSpeech(['fil-PH', 'zh-CN']));
  await expect(speaker.speakText({ ...REQUEST, language: 'ja' })).rejects.toMatchObject({ code: 'no_voice' });
});

it('speaks long text in ordered sentence chunks under the limit', async () => {
  const speech = createFakeSpeech(['ja-JP'], 4000);
  const sentence = '今日は晴れです。';
  await createSpeaker(speech).speakText({ ...REQUEST, language: 'ja', text: sentence.repeat(625) });
  expect(speech.utterances.map(({ text }) => text)).toEqual([sentence.repeat(500), sentence.repeat(125)]);
});

it('drops the remaining chunks after a stop', async () => {
  const speech = createFakeSpeech(['fil-PH'], 6);
  const speakUtterance = jest.fn(() => speaker.stopSpeaking());
  const speaker = createSpeaker({ ...speech, speakUtterance });
  await speaker.speakText({ ...REQUEST, text: 'Isa. Dalawa. Tatlo.' });
  expect(speakUtterance).toHaveBeenCalledTimes(1);
});

it('speaks only the later of two overlapping requests', async () => {
  const speech = createFakeSpeech();
  const speaker = createSpeaker(speech);
  await Promise.all([speaker.speakText(REQUEST), speaker.speakText({ ...REQUEST, text: 'paalam' })]);
  expect(speech.utterances).toMatchObject([{ text: 'paalam' }]);
});

it('speaks nothing after the signal of the request aborts', async () => {
  const speech = createFakeSpeech();
  const controller = new AbortController();
  const result = createSpeaker(speech).speakText({ ...REQUEST, signal: controller.signal });
  controller.abort();
  await result;
  expect(speech.utterances).toEqual([]);
});

it('keeps speaking a later request when the signal of an earlier one aborts', async () => {
  const speech = createFakeSpeech();
  const speaker = createSpeaker(speech);
  const controller = new AbortController();
  await speaker.speakText({ ...REQUEST, signal: controller.signal });
  const result = speaker.speakText({ ...REQUEST, text: 'paalam' });
  controller.abort();
  await result;
  expect(speech.utterances.map(({ text }) => text)).toEqual(['salamat', 'paalam']);
});
