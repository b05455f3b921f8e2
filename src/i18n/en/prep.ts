export const prep = {
  title: 'Prep plan',
  trays_one: 'One {{diameter}} tray',
  trays_other: '{{count}} × {{diameter}} trays',
  trayWeight_one: '{{weight}} of cut fruit',
  trayWeight_other: '{{weight}} of cut fruit on each',
  centimeters: '{{diameterCm}} cm',
  inches: '{{diameterIn}}-inch',
  ripening: 'Buy early to ripen',
  ripeningDays: 'If firm, {{minDays}} to {{maxDays}} days on the counter',
  stages: { dayBefore: 'The day before', onTheDay: 'On the day', lastMinute: 'Just before serving' },
  cutWeight: 'cut weight',
  perTray: '{{weight}} a tray',
  notes: 'Good to know',
  browning: {
    title: 'Stop browning',
    text: 'Dip the cut {{fruits}} for 3 to 5 minutes in water with a tablespoon of lemon juice for each cup.',
  },
  safety: {
    title: 'Two hours on the table',
    text: 'Cut fruit can stay out for 2 hours, or 1 hour above {{temperature}}. Keep it covered and chilled until then.',
    temperature: { metric: '32\u00A0°C', imperial: '90\u00A0°F' },
  },
  cautions: {
    choking: {
      title: 'Children under 5',
      text: 'They can choke on {{fruits}}. Cut them lengthwise into small pieces and remove any pits.',
    },
    latexAllergy: { title: 'Latex allergy', text: 'Guests with this allergy can react badly to {{fruits}}.' },
    pollenAllergy: { title: 'Pollen allergy', text: 'Raw {{fruits}} can make the mouth itch or swell.' },
    medicines: {
      title: 'Medicines',
      text: '{{fruits}} can interfere with some statins and some heart, blood pressure and transplant medicines. Put a label on the tray.',
    },
    kidneyDisease: {
      title: 'Kidney disease',
      text: '{{fruits}} can be life-threatening for a guest with kidney disease. Ask before you serve it.',
    },
  },
} as const;

export const print = {
  action: 'Print or PDF',
  failed: 'Couldn’t open the print dialog.',
  clockwise: 'Clockwise',
  item: 'Item',
  quantity: 'Quantity',
  size: 'Size',
} as const;
