/** The names and the Windows default date pictures of a language. */
export interface DateLocale {
  /** The primary language identifier, which is the low 10 bits of a Windows locale id. */
  windowsLanguageId: number;
  /** Names are separated by spaces. Weekdays begin with Sunday. */
  months: string;
  weekdays: string;
  /** The form of `months` beside a day number, where it differs. */
  genitiveMonths?: string;
  /** The abbreviations, where they are not the first three letters. */
  shortMonths?: string;
  shortWeekdays?: string;
  shortDate: string;
  longDate: string;
  /** Defaults to `HH:mm:ss`. */
  time?: string;
}

const PRIMARY_LANGUAGE_MASK = 0x3ff;
const NUMBERED_MONTHS = '1月 2月 3月 4月 5月 6月 7月 8月 9月 10月 11月 12月';

export const ENGLISH: DateLocale = {
  windowsLanguageId: 0x09,
  months: 'January February March April May June July August September October November December',
  weekdays: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday',
  shortDate: 'M/d/yyyy',
  longDate: 'dddd, MMMM d, yyyy',
  time: 'h:mm:ss tt',
};

const DAY_FIRST_ENGLISH: DateLocale = {
  ...ENGLISH,
  shortDate: 'dd/MM/yyyy',
  longDate: 'dd MMMM yyyy',
  time: undefined,
};

/** The tags and locale ids of the United Kingdom, Australia, New Zealand, Ireland and India. */
const DAY_FIRST_ENGLISH_PATTERN = /^(en-(GB|AU|NZ|IE|IN)|2057|3081|5129|6153|16393)$/;

const LOCALES_BY_LANGUAGE: Record<string, DateLocale> = {
  en: ENGLISH,
  de: {
    windowsLanguageId: 0x07,
    months: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
    weekdays: 'Sonntag Montag Dienstag Mittwoch Donnerstag Freitag Samstag',
    shortWeekdays: 'So Mo Di Mi Do Fr Sa',
    shortDate: 'dd.MM.yyyy',
    longDate: 'dddd, d. MMMM yyyy',
  },
  es: {
    windowsLanguageId: 0x0a,
    months: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
    weekdays: 'domingo lunes martes miércoles jueves viernes sábado',
    shortDate: 'dd/MM/yyyy',
    longDate: "dddd, d 'de' MMMM 'de' yyyy",
  },
  fr: {
    windowsLanguageId: 0x0c,
    months: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
    shortMonths: 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.',
    weekdays: 'dimanche lundi mardi mercredi jeudi vendredi samedi',
    shortDate: 'dd/MM/yyyy',
    longDate: 'dddd d MMMM yyyy',
  },
  it: {
    windowsLanguageId: 0x10,
    months: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
    weekdays: 'domenica lunedì martedì mercoledì giovedì venerdì sabato',
    shortDate: 'dd/MM/yyyy',
    longDate: 'dddd d MMMM yyyy',
  },
  nl: {
    windowsLanguageId: 0x13,
    months: 'januari februari maart april mei juni juli augustus september oktober november december',
    weekdays: 'zondag maandag dinsdag woensdag donderdag vrijdag zaterdag',
    shortWeekdays: 'zo ma di wo do vr za',
    shortDate: 'd-M-yyyy',
    longDate: 'dddd d MMMM yyyy',
  },
  pl: {
    windowsLanguageId: 0x15,
    months: 'styczeń luty marzec kwiecień maj czerwiec lipiec sierpień wrzesień październik listopad grudzień',
    genitiveMonths:
      'stycznia lutego marca kwietnia maja czerwca lipca sierpnia września października listopada grudnia',
    weekdays: 'niedziela poniedziałek wtorek środa czwartek piątek sobota',
    shortDate: 'dd.MM.yyyy',
    longDate: 'dddd, d MMMM yyyy',
  },
  pt: {
    windowsLanguageId: 0x16,
    months: 'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro',
    weekdays: 'domingo segunda-feira terça-feira quarta-feira quinta-feira sexta-feira sábado',
    shortDate: 'dd/MM/yyyy',
    longDate: "dddd, d 'de' MMMM 'de' yyyy",
  },
  ru: {
    windowsLanguageId: 0x19,
    months: 'Январь Февраль Март Апрель Май Июнь Июль Август Сентябрь Октябрь Ноябрь Декабрь',
    genitiveMonths: 'января февраля марта апреля мая июня июля августа сентября октября ноября декабря',
    shortMonths: 'янв фев мар апр май июн июл авг сен окт ноя дек',
    weekdays: 'воскресенье понедельник вторник среда четверг пятница суббота',
    shortWeekdays: 'Вс Пн Вт Ср Чт Пт Сб',
    shortDate: 'dd.MM.yyyy',
    longDate: 'd MMMM yyyy г.',
  },
  ja: {
    windowsLanguageId: 0x11,
    months: NUMBERED_MONTHS,
    weekdays: '日曜日 月曜日 火曜日 水曜日 木曜日 金曜日 土曜日',
    shortWeekdays: '日 月 火 水 木 金 土',
    shortDate: 'yyyy/MM/dd',
    longDate: 'yyyy年M月d日',
  },
  ko: {
    windowsLanguageId: 0x12,
    months: '1월 2월 3월 4월 5월 6월 7월 8월 9월 10월 11월 12월',
    weekdays: '일요일 월요일 화요일 수요일 목요일 금요일 토요일',
    shortWeekdays: '일 월 화 수 목 금 토',
    shortDate: 'yyyy-MM-dd',
    longDate: 'yyyy년 M월 d일 dddd',
  },
  zh: {
    windowsLanguageId: 0x04,
    months: '一月 二月 三月 四月 五月 六月 七月 八月 九月 十月 十一月 十二月',
    shortMonths: NUMBERED_MONTHS,
    weekdays: '星期日 星期一 星期二 星期三 星期四 星期五 星期六',
    shortWeekdays: '周日 周一 周二 周三 周四 周五 周六',
    shortDate: 'yyyy/M/d',
    longDate: 'yyyy年M月d日',
  },
};

/** `languageId` is a language tag or a Windows locale id. An unlisted language gets English. */
export function getDateLocale(languageId: string | number = ''): DateLocale {
  const tag = String(languageId);
  if (DAY_FIRST_ENGLISH_PATTERN.test(tag)) return DAY_FIRST_ENGLISH;
  const entry = Object.entries(LOCALES_BY_LANGUAGE).find(
    ([language, { windowsLanguageId }]) =>
      language === tag.split('-')[0] || windowsLanguageId === (Number(tag) & PRIMARY_LANGUAGE_MASK),
  );
  return entry?.[1] ?? ENGLISH;
}
