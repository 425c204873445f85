const STYLE = `
  @page {
    size: A4;
    margin: 18mm 18mm 20mm;
    @bottom-left { content: '{{number}}'; font: 8pt Roboto, sans-serif; color: #64748b; }
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt Roboto, sans-serif; color: #64748b; }
  }
  * { box-sizing: border-box; margin: 0; }
  /* Substituted glyphs, such as ligatures and tabular digits, would not copy out of the PDF as typed. */
  html { font: 9.5pt/1.45 Roboto, system-ui, sans-serif; font-variant-ligatures: none; color: #1e293b; }
  body { overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  h1 { font-size: 24pt; line-height: 1.1; color: #047857; }
  h2 { font-size: 13pt; color: #047857; }
  .sides { display: flex; justify-content: space-between; align-items: flex-start; gap: 12mm; }
  .sides > * { flex: 1; }
  header { padding-bottom: 7mm; margin-bottom: 8mm; border-bottom: 2pt solid #047857; }
  .supplier { text-align: right; }
  .name { font-size: 11.5pt; font-weight: 700; }
  .muted { color: #475569; }
  table { width: 100%; border-collapse: collapse; }
  tr, .closing { break-inside: avoid; }
  .sum, .closing { break-before: avoid; }
  th, td { text-align: left; vertical-align: top; }
  .facts th { font-weight: 400; color: #475569; white-space: nowrap; padding-right: 4mm; }
  .facts td { text-align: right; }
  .rows { margin-top: 8mm; }
  .rows th { background: #ecfdf5; color: #065f46; white-space: nowrap; }
  .rows th, .rows td, .totals td { padding: 1.7mm 2.5mm; }
  .rows td { border-bottom: 0.5pt solid #e2e8f0; }
  .figure { text-align: right; }
  .figure, .date { white-space: nowrap; }
  .totals { width: 58%; margin: 3mm 0 8mm auto; }
  .sum td { font-weight: 700; background: #ecfdf5; color: #065f46; border: 0; }
  .totals .sum { font-size: 12pt; }
  .payment { padding: 4mm; border: 0.75pt solid #cbd5e1; border-radius: 2mm; }
  .appendix { break-before: page; }
  .appendix .rows { margin-top: 4mm; font-size: 8.5pt; }
  .appendix td { padding-block: 1.1mm; }
`;

/** A Mustache template, which escapes every value. */
export const PARTY_TEMPLATE = `
  <p class="name">{{name}}</p>
  <p>{{address}}</p>
  <p>{{postcode}} {{city}}</p>
  <p>{{countryName}}</p>
  {{#cocNumber}}<p class="muted">{{words.cocNumber}} {{cocNumber}}</p>{{/cocNumber}}
  {{#vatNumber}}<p class="muted">{{words.vatNumber}} {{vatNumber}}</p>{{/vatNumber}}
`;

export const INVOICE_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
  <title>{{title}} {{number}}</title>
  <style>{{{fontFaces}}}${STYLE}</style>
</head>
<body>
  <header class="sides">
    <div><h1>{{title}}</h1><p class="name">{{number}}</p></div>
    {{#supplier}}<div class="supplier">{{> party}}<p class="muted">IBAN {{iban}}</p></div>{{/supplier}}
  </header>
  <section class="sides">
    {{#customer}}<div><p class="muted">{{words.billedTo}}</p>{{> party}}</div>{{/customer}}
    <div><table class="facts">{{#facts}}<tr><th>{{label}}</th><td>{{value}}</td></tr>{{/facts}}</table></div>
  </section>
  <table class="rows">
    <thead><tr>
      <th>{{words.description}}</th><th class="figure">{{words.netKg}}</th>
      <th class="figure">{{words.price}}</th><th class="figure">{{words.amount}}</th>
    </tr></thead>
    <tbody>{{#lines}}<tr>
      <td>{{description}}</td><td class="figure">{{netKg}}</td><td class="figure">{{price}}</td><td class="figure">{{amount}}</td>
    </tr>{{/lines}}</tbody>
  </table>
  <section class="closing">
    <table class="totals">
      <tr><td>{{words.subtotal}}</td><td class="figure">{{subtotal}}</td></tr>
      <tr><td>{{vatLabel}}</td><td class="figure">{{vatAmount}}</td></tr>
      <tr class="sum"><td>{{words.total}}</td><td class="figure">{{total}}</td></tr>
    </table>
    <p class="payment">{{payment}}</p>
  </section>
  <section class="appendix">
    <h2>{{words.appendix}}</h2>
    <table class="rows">
      <thead><tr>
        <th>{{words.date}}</th><th>{{words.location}}</th><th>{{words.species}}</th>
        <th>{{words.size}}</th><th class="figure">{{words.netKg}}</th>
      </tr></thead>
      <tbody>
        {{#work}}<tr>
          <td class="date">{{date}}</td><td>{{locationName}}</td><td>{{speciesName}}</td><td>{{sizeLabel}}</td><td class="figure">{{netKg}}</td>
        </tr>{{/work}}
        <tr class="sum"><td colspan="4">{{words.total}}</td><td class="figure">{{totalKg}}</td></tr>
      </tbody>
    </table>
  </section>
</body>
</html>`;
