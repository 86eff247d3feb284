const frameName = 'printed-page';

/** Opens the system's print dialog, which also saves a PDF. */
export async function printPage(html: string): Promise<void> {
  // The last one is kept until now, since some browsers go on reading it after `print` returns.
  document.querySelector(`iframe[name="${frameName}"]`)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { name: frameName, srcdoc: html, inert: true });
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
