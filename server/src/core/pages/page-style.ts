/** The app's look, with the device's own fonts so that a page needs no download but its photos. */
export const pageStyle = `
:root { color-scheme: light dark; --ground: #FBF6EC; --surface: #FFFDF8; --soft: #F6E4E0; --text: #211715;
  --muted: #675750; --primary: #6E1229; --gold: #A9832F; --line: #E3D7C1; --outline: #8F7F72 }
@media (prefers-color-scheme: dark) { :root { --ground: #1A1213; --surface: #251A1B; --soft: #43222A;
  --text: #F6EDDF; --muted: #C0AFA3; --primary: #F0A9B4; --gold: #CBA654; --line: #433332; --outline: #8C7872 } }
* { box-sizing: border-box }
body { margin: 0; background: var(--ground); color: var(--text); font: 17px/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
header, main, footer { max-width: 1200px; margin: auto; padding: 16px }
header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 16px; padding-bottom: 22px;
  background: conic-gradient(from 135deg at 50% 0, var(--gold) 90deg, #0000 0) bottom / 12px 6px repeat-x }
header > :first-child { font: 24px/1.2 Georgia, serif; color: var(--primary); text-decoration: none }
main.narrow { max-width: 560px }
footer, nav { display: flex; flex-wrap: wrap; gap: 0 20px; font-size: 15px }
footer { border-top: 1px solid var(--line); margin-top: 32px }
footer a, nav a { padding: 12px 0 }
.languages { justify-content: end; max-width: 1200px; margin: auto auto -16px; padding: 0 16px; position: relative }
[aria-current] { color: var(--text); font-weight: 600; text-decoration: none }
h1, h2 { font: 30px/1.25 Georgia, serif; font-variant-numeric: lining-nums; margin: 16px 0 8px }
h2 { font-size: 21px }
h1:not(:lang(en)) { font: 600 22px/1.5 system-ui, sans-serif }
p { margin: 8px 0; white-space: pre-line }
a { color: var(--primary) }
small { display: block; color: var(--muted); font-size: 15px }
img { display: block; width: 100%; aspect-ratio: 3 / 4; height: auto; object-fit: cover; border-radius: 2px }
.blank { aspect-ratio: 3 / 4; background: var(--line) }
.grid { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(max(42%, 7.5em), 220px), 1fr)); gap: 24px 12px;
  margin: 16px 0; padding: 0; list-style: none }
.grid li { display: flex; flex-direction: column }
.grid a { color: inherit; text-decoration: none }
.grid p { margin: 6px 0 0; font-size: 15px; line-height: 1.3 }
.grid b { display: block }
.grid small { margin: auto 0 0 }
.gone img { opacity: .45 }
.pair { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 320px), 1fr)); gap: 8px 40px; align-items: start }
.strip { display: flex; gap: 8px; overflow-x: auto; scroll-snap-type: x mandatory }
.strip img { flex: none; width: min(88%, 440px); scroll-snap-align: start }
.strip img:only-of-type { width: min(100%, 440px) }
.figure { font-size: 28px; font-weight: 600 }
.notice { padding: 12px 16px; border-left: 3px solid var(--primary); background: var(--soft) }
label { display: block; font-weight: 600; font-size: 15px; margin-top: 12px }
input:not([type=checkbox]) { display: block; width: 100%; min-height: 48px; padding: 0 12px; border: 1px solid var(--outline);
  border-radius: 4px; background: var(--surface); color: inherit; font: 17px system-ui, sans-serif }
button, .button { display: inline-block; min-height: 48px; padding: 10px 20px; border: 1px solid var(--primary); border-radius: 4px;
  background: var(--primary); color: var(--ground); font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
p > .button { margin-top: 8px }
.plain { background: none; color: var(--primary) }
.narrow button, .narrow .button { width: 100%; margin-top: 12px }
.vote { display: flex; align-items: center; gap: 8px; min-height: 48px; margin-top: 6px; padding: 0 10px;
  border: 1px solid var(--outline); border-radius: 4px; cursor: pointer }
.vote input { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--primary) }
.vote:has(:checked) { background: var(--soft); border-color: var(--primary) }
.bar { position: sticky; bottom: 0; display: flex; flex-wrap: wrap; align-items: end; gap: 8px 12px; padding: 0 0 12px;
  border-top: 1px solid var(--line); background: var(--ground) }
.bar label { flex: 1 1 7em; max-width: 320px; margin-top: 8px }`.replace(/\s*\n\s*/g, ' ');
