import { escapeHtml, formatSize } from '@reader/core';
import type { ServedBook } from './shelf.ts';

const STYLE = `
:root { color-scheme: light dark; --accent: #9c4f30; --muted: #5f6673; --border: #e5e7eb; }
@media (prefers-color-scheme: dark) { :root { --accent: #e8a07a; --muted: #9ca3af; --border: #374151; } }
body { font: 16px/1.5 system-ui, sans-serif; max-width: 44rem; margin: 3rem auto; padding: 0 1rem; }
h1, h2 { font-family: Georgia, serif; }
a, [role=alert] { color: var(--accent); overflow-wrap: anywhere; }
input, button { font: inherit; padding: .5rem; }
[type=file] { padding-left: 0; }
ul { list-style: none; padding: 0; }
li { display: flex; justify-content: space-between; gap: 1rem; padding: .6rem 0; border-top: 1px solid var(--border); }
small { color: var(--muted); white-space: nowrap; }`;

const page = (body: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>DjVu PDF Reader</title>
<style>${STYLE}</style>
<main>
<h1>DjVu PDF Reader</h1>
${body}
</main>
</html>`;

export const pinPage = (problem?: string): string =>
  page(`<form method="post" action="/pin">
<p><label for="pin">PIN shown on the phone</label></p>
<input id="pin" name="pin" inputmode="numeric" autocomplete="off" size="8" required autofocus>
<button>Open library</button>
${problem ? `<p role="alert">${escapeHtml(problem)}</p>` : ''}
</form>`);

const bookRow = ({ id, title, fileName, size }: ServedBook): string =>
  `<li><a href="/books/${escapeHtml(encodeURIComponent(id))}" title="${escapeHtml(fileName)}">${escapeHtml(title)}</a>` +
  `<small>${formatSize(size)}</small></li>`;

export const shelfPage = (books: ServedBook[]): string =>
  page(`<h2><label for="files">Add books</label></h2>
<input id="files" type="file" accept=".pdf,.djvu" multiple>
<div id="uploads" role="status"></div>
<h2>On the phone</h2>
<ul id="books">${books.map(bookRow).join('\n') || '<li>No books yet</li>'}</ul>
<script src="/upload.js"></script>`);

/** Sends each chosen file as the raw body of a request, so that the phone has no form to take apart. */
export const UPLOAD_SCRIPT = `
const send = (file, report) => new Promise((resolve) => {
  const request = new XMLHttpRequest();
  request.open('PUT', '/upload/' + encodeURIComponent(file.name));
  request.upload.onprogress = ({ loaded, total }) =>
    report(loaded < total ? Math.floor((100 * loaded) / total) + '%' : 'Importing. The phone may have a question for you.');
  request.onloadend = () => resolve(report(request.responseText || 'The connection to the phone was lost.'));
  request.send(file);
});
document.getElementById('files').onchange = async ({ target }) => {
  const files = [...target.files];
  target.value = '';
  for (const file of files) {
    const line = document.getElementById('uploads').appendChild(document.createElement('p'));
    await send(file, (state) => (line.textContent = file.name + ': ' + state));
  }
  const fresh = new DOMParser().parseFromString(await (await fetch('/')).text(), 'text/html');
  document.getElementById('books').replaceWith(fresh.getElementById('books') ?? location.reload());
};`;
