import { PAGE_SETUP } from '../pdf/pageSetup';

import { html as css } from './html';

import { lightColors as colors } from '@/theme/colors';

const { tones } = colors;
// Android takes the margins only from the `@page` rule, and iOS only from the print options.
const { margins } = PAGE_SETUP;

// WebKit prints larger than Chromium and splits flex and grid boxes badly, so widths are fluid and
// whatever can cross a page is a block or a table. Borders and words carry the meaning, never a
// fill alone, so that the pack reads in greyscale.
// prettier-ignore
export const STYLES = css`
@page { margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; color-scheme: only light; }
body { color: ${colors.text}; font: 12px/1.4 Helvetica, Roboto, Arial, sans-serif; overflow-wrap: break-word; }
h1, h2, p, td, li { unicode-bidi: plaintext; text-align: left; }
a { color: inherit; text-decoration: none; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { vertical-align: top; text-align: left; }
tr, .unbroken { page-break-inside: avoid; }
.sheet + .sheet { page-break-before: always; }
.muted { color: ${colors.secondaryText}; }
.small { font-size: 10.5px; }
.strong { font-weight: bold; }
.number { text-align: right; }
.prose { white-space: pre-line; orphans: 3; widows: 3; }
.hash { font: 10px/1.5 Menlo, monospace; word-break: break-all; }
.label, h3 { font-size: 9.5px; font-weight: bold; text-transform: uppercase; color: ${colors.secondaryText}; }
h1 { font-size: 34px; line-height: 1.15; }
h2 { font-size: 20px; line-height: 1.25; }
h3 { margin-bottom: 6px; padding-bottom: 3px; border-bottom: 1px solid ${colors.controlBorder}; color: ${tones.brand.text}; page-break-after: avoid; }
.section { margin-top: 14px; }
.columns { display: flex; page-break-inside: avoid; }
.columns > * { flex: 1; min-width: 0; }
.columns > * + * { margin-left: 20px; }

.masthead { display: flex; align-items: center; padding-bottom: 10px; border-bottom: 2.5px solid ${colors.primary}; page-break-inside: avoid; }
.masthead-title { flex: 1; min-width: 0; }
.mark { width: 36px; height: 36px; margin-right: 10px; }
.cover-title { margin: 34px 0 22px; }
.cover-title p { margin-top: 4px; font-size: 15px; }
.cover .section { margin-top: 20px; }
.facts th { width: 88px; padding: 1.5px 8px 1.5px 0; font-weight: normal; color: ${colors.secondaryText}; }
.facts td { padding: 1.5px 0; }
.totals { table-layout: auto; }
.totals td { padding: 10px 12px; border: 1px solid ${colors.controlBorder}; }
.figure { font-size: 21px; font-weight: bold; line-height: 1.25; }
.steps { margin-bottom: 8px; padding-left: 17px; }
.steps li { margin-bottom: 3px; }

.grid th, .grid td { padding: 4px 6px; border-bottom: 1px solid ${colors.border}; }
.grid thead th { font-size: 10px; background: ${tones.neutral.fill}; border-bottom-color: ${colors.controlBorder}; }
.log { font-size: 10.5px; }
.log th, .log td { padding: 4px; }
.log .time, .log .number { overflow-wrap: normal; }
.log thead th { vertical-align: bottom; }
.log thead { page-break-after: avoid; page-break-inside: avoid; }
.log .log-heading { padding: 16px 0 6px; border: 0; }
.log-heading .strong { font-size: 14px; }
.log .total { page-break-before: avoid; }
.log .total td { font-weight: bold; border-top: 1.5px solid ${colors.text}; border-bottom: 0; }
.log .entry { border-bottom: 1px solid ${colors.border}; page-break-inside: avoid; }
.log .entry td { border: 0; }
.log .marks td { padding-top: 0; }
.log .voided { text-decoration: line-through; }
.single-log { margin-top: 26px; page-break-inside: avoid; }

.stamp { margin-left: 10px; padding: 5px 12px; border: 1.5px solid; border-radius: 5px; text-align: center; }
.stamp p { text-align: center; }
.stamp .strong { font-size: 15px; }
.notice { margin-top: 8px; padding: 6px 10px; border: 1px solid; border-left-width: 6px; page-break-inside: avoid; }
.tag { padding: 0 4px; border: 1px solid; border-radius: 3px; font-size: 9.5px; font-weight: bold; white-space: nowrap; }
${Object.entries(tones).map(([tone, { fill, text }]) => css`.${tone} { background: ${fill}; color: ${text}; }`)}
.notice.error, .stamp.error { border-width: 3px; }
.tag.error { border-width: 2px; text-transform: uppercase; }
.notice.error .strong { font-size: 15px; }

.photos { orphans: 1; widows: 1; }
.photo { position: relative; display: inline-block; height: 154px; margin: 0 5px 5px 0; page-break-inside: avoid; border: 1px solid ${colors.controlBorder}; vertical-align: top; }
.photo img { display: block; height: 152px; min-width: 114px; max-width: 300px; object-fit: contain; }
.photo .placeholder { width: 152px; padding: 46px 10px 0; text-align: center; }
.photo .timestamp { position: absolute; bottom: 0; left: 0; padding: 1px 4px; background: ${colors.surface}; font-size: 9.5px; font-weight: bold; }
.signature { display: block; width: 100%; height: 60px; margin-bottom: 3px; fill: none; stroke: ${colors.text}; stroke-linecap: round; stroke-linejoin: round; }
.score { font-size: 10.5px; }
.score .number { width: 56px; }
.score .total { font-weight: bold; border-top: 1px solid ${colors.text}; }
.amendment { margin-top: 8px; page-break-inside: avoid; padding-left: 10px; border-left: 2px solid ${colors.controlBorder}; }
.change { margin: 2px 0 0 88px; }
.change-label { float: left; margin-left: -88px; }
.incident .change { margin: 5px 0 0 150px; }
.incident .change-label { margin-left: -150px; }
.integrity { display: flex; align-items: center; margin-top: 14px; padding: 2px 10px 2px 2px; border: 1px solid ${colors.controlBorder}; page-break-inside: avoid; }
.integrity > div { flex: 1; min-width: 0; margin-left: 6px; }
.integrity-heading { margin-bottom: 3px; font-size: 12px; font-weight: bold; }
.qr-code { display: block; width: 128px; height: 128px; }
`;
