let frame: HTMLIFrameElement | undefined;

/** A browser makes the PDF in its print dialog, and names it itself. The frame stays, since the dialog may outlive the call. */
export async function shareAsPdf(_name: string, html: string): Promise<void> {
  frame?.remove();
  const printed = (frame = document.createElement('iframe'));
  printed.sandbox.add('allow-same-origin', 'allow-modals');
  printed.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  printed.srcdoc = html;
  await new Promise((loaded) => {
    printed.onload = loaded;
    document.body.append(printed);
  });
  printed.contentWindow?.print();
}
