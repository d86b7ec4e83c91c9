type Row = [iata: string, icao: string, name: string, ...otherSpellings: string[]];

const TABLE: Row[] = [
  ['J2', 'AHY', 'Azerbaijan Airlines', 'AZAL', 'Azərbaycan Hava Yolları', 'Азербайджанские авиалинии', 'АЗАЛ'],
  ['3L', 'ADY', 'Air Arabia Abu Dhabi'],
  ['6E', 'IGO', 'IndiGo'],
  ['6H', 'ISR', 'Israir'],
  ['A3', 'AEE', 'Aegean Airlines'],
  ['A4', 'AZO', 'Azimuth', 'Азимут'],
  ['A9', 'TGZ', 'Georgian Airways'],
  ['AZ', 'ITY', 'ITA Airways'],
  ['B2', 'BRU', 'Belavia', 'Белавиа'],
  ['BA', 'BAW', 'British Airways'],
  ['BT', 'BTI', 'airBaltic'],
  ['CZ', 'CSN', 'China Southern Airlines'],
  ['DP', 'PBD', 'Pobeda', 'Победа'],
  ['EY', 'ETD', 'Etihad Airways', 'Этихад'],
  ['F3', 'FAD', 'flyadeal'],
  ['FS', 'AYN', 'FlyArystan'],
  ['FV', 'SDM', 'Rossiya', 'Россия'],
  ['FZ', 'FDB', 'flydubai', 'Флайдубай'],
  ['G9', 'ABY', 'Air Arabia', 'Эйр Арабия'],
  ['GF', 'GFA', 'Gulf Air'],
  ['HY', 'UZB', 'Uzbekistan Airways', 'Özbəkistan Hava Yolları', 'Узбекские авиалинии'],
  ['IA', 'IAW', 'Iraqi Airways'],
  ['IO', 'IAE', 'IrAero', 'ИрАэро'],
  ['IR', 'IRA', 'Iran Air'],
  ['IZ', 'AIZ', 'Arkia'],
  ['J9', 'JZR', 'Jazeera Airways'],
  ['JU', 'ASL', 'Air Serbia'],
  ['KC', 'KZR', 'Air Astana', 'Эйр Астана'],
  ['KU', 'KAC', 'Kuwait Airways'],
  ['LH', 'DLH', 'Lufthansa', 'Люфтганза'],
  ['LO', 'LOT', 'LOT Polish Airlines'],
  ['N4', 'NWS', 'Nordwind', 'Северный ветер'],
  ['OS', 'AUA', 'Austrian Airlines'],
  ['OV', 'OMS', 'SalamAir'],
  ['PC', 'PGT', 'Pegasus Airlines', 'Пегасус'],
  ['PK', 'PIA', 'Pakistan International Airlines'],
  ['QR', 'QTR', 'Qatar Airways', 'Qətər Hava Yolları', 'Катарские авиалинии'],
  ['RO', 'ROT', 'TAROM'],
  ['S7', 'SBI', 'S7 Airlines', 'Сибирь'],
  ['SM', 'MSC', 'Air Cairo'],
  ['SU', 'AFL', 'Aeroflot', 'Аэрофлот'],
  ['TK', 'THY', 'Turkish Airlines', 'Türk Hava Yolları', 'Турецкие авиалинии'],
  ['U6', 'SVR', 'Ural Airlines', 'Уральские авиалинии'],
  ['UT', 'UTA', 'Utair', 'Ютэйр'],
  ['VF', 'TKJ', 'AJet'],
  ['W4', 'WMT', 'Wizz Air Malta', 'Визз Эйр'],
  ['W6', 'WZZ', 'Wizz Air', 'Визз Эйр'],
  ['WZ', 'RWZ', 'Red Wings', 'Ред Вингс'],
  ['XY', 'KNE', 'flynas'],
  ['Y7', 'TYA', 'NordStar', 'НордСтар'],
];

export const AIRLINES = TABLE.map(([code, icao, name, ...otherSpellings]) => ({ code, icao, name, otherSpellings }));

const byCode = new Map(
  AIRLINES.flatMap((airline) => [[airline.code, airline] as const, [airline.icao, airline] as const]),
);

/** Takes an IATA or an ICAO code. */
export const airlineByCode = (code: string) => byCode.get(code);
