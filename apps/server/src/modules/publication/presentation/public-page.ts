// The published estimate as one self-contained page, with no script.
import type { Estimate, PublicEstimate } from '@traffic/contract/publication';
import { openStreetMap, type Language } from '@traffic/core/text';
import { MINUTE_MS } from '@traffic/core/time';
import escapeHtml from 'escape-html';
import { messages, pageText } from '../messages';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  body { margin: 0; background: Canvas }
  a { color: inherit }
  h1 { font-size: 1.6rem }
  h2 { font-size: 1.15rem }
  header { background: #0a3f39; color: #fff }
  h1, main { max-width: 44rem; margin: 0 auto; padding: 1.5rem 1.25rem }
  main { padding-top: 0.5rem }
  section { border: 1px solid #5e948d; border-radius: 1rem; padding: 0 1rem 1rem; margin: 1rem 0 }
  dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr)); gap: 0.5rem }
  dt, thead { font-size: 0.8rem }
  dd { margin: 0; font-weight: 700 }
  table { width: 100%; font-size: 0.9rem; border-collapse: collapse }
  th, td { padding: 0.4rem 0 0.4rem 0.9rem; text-align: right; border-top: 1px solid #5e948d55 }
  td { white-space: nowrap }
  th:first-child { padding-left: 0; text-align: left; overflow-wrap: anywhere }
  tbody th { font-weight: 400 }`;

export interface PageSettings {
  city: string;
  timezone: string;
  language: Language;
  fromOpenStreetMap: boolean;
  simulated: boolean;
}

const localeOf = { en: 'en-GB', tr: 'tr-TR' };

function estimateSection(estimate: Estimate, issuedAt: string, { language, timezone }: PageSettings): string {
  const locale = localeOf[language];
  const time = new Date(Date.parse(issuedAt) + estimate.horizonMin * MINUTE_MS);
  const clock = time.toLocaleTimeString(locale, { timeZone: timezone, timeStyle: 'short' });
  const km = (value: number) => `${value.toLocaleString(locale, { maximumFractionDigits: value < 1 ? 2 : 1 })} km`;
  const kmh = (value: number) => `${value} ${pageText.kmh[language]}`;

  const facts = [
    [pageText.speed, kmh(estimate.speedKmh)],
    [pageText.flowing, km(estimate.flowingKm)],
    [pageText.slow, km(estimate.slowKm)],
    [pageText.jammed, km(estimate.jammedKm)],
  ] as const;
  const headings = [pageText.road, pageText.speed, pageText.slow, pageText.jammed];
  const rows = estimate.roads.map(
    ({ name, speedKmh, slowKm, jammedKm }) =>
      `<tr><th scope="row">${escapeHtml(name)}<td>${kmh(speedKmh)}<td>${km(slowKm)}<td>${km(jammedKm)}`,
  );
  const table = `<table><thead><tr>${headings.map((heading) => `<th>${heading[language]}`).join('')}
    <tbody>${rows.join('')}</table>`;
  const allFlowing = estimate.slowKm + estimate.jammedKm === 0 ? `<p>${pageText.allFlowing[language]}</p>` : '';

  return `<section>
    <h2>${(estimate.horizonMin === 0 ? pageText.measuredAt : pageText.forecastFor)(clock)[language]}</h2>
    <dl>${facts.map(([label, value]) => `<div><dt>${label[language]}<dd>${value}</div>`).join('')}</dl>
    ${rows.length > 0 ? table : allFlowing}
  </section>`;
}

function publishedContent({ issuedAt, measuredShare, outOfDate, estimates }: PublicEstimate, settings: PageSettings) {
  const { language, timezone } = settings;
  const locale = localeOf[language];
  const time = new Date(issuedAt).toLocaleString(locale, { timeZone: timezone, dateStyle: 'long', timeStyle: 'short' });
  return `<p>${pageText.issued(time, measuredShare.toLocaleString(locale, { style: 'percent' }))[language]}</p>
    ${outOfDate ? `<p><strong>${pageText.outOfDate[language]}</strong></p>` : ''}
    ${estimates.map((estimate) => estimateSection(estimate, issuedAt, settings)).join('')}
    <p><a href="traffic.json">JSON</a> · <a href="traffic.geojson">GeoJSON</a></p>
    ${settings.fromOpenStreetMap ? `<p><a href="${openStreetMap.licenceUrl}">${openStreetMap.credit[language]}</a></p>` : ''}`;
}

export function publicPage(published: PublicEstimate | undefined, settings: PageSettings): string {
  const { language, city } = settings;
  const title = escapeHtml(pageText.title(city)[language]);
  const other = language === 'en' ? 'tr' : 'en';
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<header><h1>${title}</h1></header>
<main>
  ${settings.simulated ? `<p><strong>${pageText.simulated[language]}</strong></p>` : ''}
  ${published ? publishedContent(published, settings) : `<p>${messages.nothingPublished[language]}</p>`}
  <p><a href="?language=${other}" lang="${other}">${pageText.otherLanguage[language]}</a></p>
</main>
</html>`;
}
