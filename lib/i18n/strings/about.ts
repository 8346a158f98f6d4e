import type { Messages } from '../message';

export const about = {
  title: { en: 'About Tulay', tl: 'Tungkol sa Tulay', ja: 'Tulayについて' },
  version: { en: 'Version {{version}}', tl: 'Bersiyon {{version}}', ja: 'バージョン {{version}}' },
  accuracy: { en: 'Accuracy', tl: 'Kawastuhan', ja: '内容について' },
  modelWrittenTitle: {
    en: 'Written by an AI model',
    tl: 'Isinulat ng AI model',
    ja: 'AIモデルが執筆しています',
  },
  modelWritten: {
    en: 'The dictionary, examples and phrasebook are model-written and can contain mistakes. For health, legal or money matters, confirm with an interpreter.',
    tl: 'AI model ang sumulat ng diksyunaryo, mga halimbawa at mga parirala, kaya maaaring may mali. Sa usaping kalusugan, batas o pera, magpatulong sa interpreter.',
    ja: '辞書、例文、会話集はAIモデルが執筆したもので、誤りを含むことがあります。医療・法律・お金に関わる内容は、通訳者に確認してください。',
  },
  privacy: { en: 'Privacy', tl: 'Privacy', ja: 'プライバシー' },
  recordsTitle: {
    en: 'Your words stay with you',
    tl: 'Sa iyo lang ang mga salita mo',
    ja: 'データは端末に保存',
  },
  records: {
    en: 'There is no account. Your words, history and progress are stored only on this phone and in its backups.',
    tl: 'Walang account. Nasa phone na ito at sa mga backup nito lang ang mga salita, history at progreso mo.',
    ja: 'アカウントはありません。単語、履歴、学習記録は、この端末とそのバックアップにだけ保存されます。',
  },
  translationTitle: { en: 'Translation', tl: 'Pagsasalin', ja: '翻訳' },
  translation: {
    en: 'With the language packs, text never leaves your phone. Without them, it goes to Tulay’s server to be translated and is not stored.',
    tl: 'Kapag may language pack, hindi lumalabas sa phone ang teksto. Kapag wala, ipinapadala ito sa server ng Tulay para isalin at hindi iniimbak.',
    ja: '言語パックがあれば、文章が端末の外に出ることはありません。ない場合はTulayのサーバーで翻訳しますが、保存はしません。',
  },
  sensorsTitle: { en: 'Camera and microphone', tl: 'Camera at mikropono', ja: 'カメラとマイク' },
  sensors: {
    en: 'Photos are read on your phone by Google’s ML Kit, which may report its own usage statistics. Dictation uses your phone’s speech service, which may send the audio to its provider.',
    tl: 'Binabasa ang mga litrato sa phone mo gamit ang ML Kit ng Google, na maaaring magpadala ng sarili nitong estadistika. Ginagamit ng pagdidikta ang speech service ng phone, na maaaring magpadala ng boses sa provider nito.',
    ja: '写真はGoogleのML Kitが端末内で読み取ります（ML Kitは利用統計を送信することがあります）。音声入力は端末の音声認識を使うため、音声がその提供元に送られることがあります。',
  },
  adsTitle: { en: 'Ads that don’t track you', tl: 'Ads na hindi ka sinusubaybayan', ja: '追跡しない広告' },
  ads: {
    en: 'The banners come with the app and collect nothing. Your app store handles payments.',
    tl: 'Kasama na sa app ang mga banner at wala silang kinokolekta. Ang app store ang humahawak sa bayad.',
    ja: 'バナーはアプリに内蔵されており、情報を収集しません。お支払いはアプリストアが処理します。',
  },
  credits: { en: 'Credits', tl: 'Pagkilala', ja: 'クレジット' },
  dataTitle: { en: 'Data', tl: 'Datos', ja: 'データ' },
  data: {
    en: 'Japanese word analysis uses IPADIC, by the Nara Institute of Science and Technology. Japanese PDFs are read with Adobe’s CMap resources.',
    tl: 'Gumagamit ang pagsusuri ng salitang Hapon ng IPADIC, mula sa Nara Institute of Science and Technology. Binabasa ang mga PDF na Hapon gamit ang CMap ng Adobe.',
    ja: '日本語の解析には奈良先端科学技術大学院大学のIPADICを、日本語PDFの読み取りにはAdobeのCMapを使用しています。',
  },
  licences: { en: 'Licences', tl: 'Mga lisensiya', ja: 'ライセンス' },
  'licenceGroup-data': { en: 'Data and fonts', tl: 'Datos at mga font', ja: 'データとフォント' },
  'licenceGroup-software': {
    en: 'Open-source software',
    tl: 'Open-source na software',
    ja: 'オープンソースソフトウェア',
  },
} satisfies Messages;
