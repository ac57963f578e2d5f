/** Answers the file picker that `button` opens, with a path or a `{ name, buffer }`. */
export async function chooseFile(app, file, button = "Choose file") {
  const [chooser] = await Promise.all([app.page.waitForEvent("filechooser"), app.tap(button)]);
  await chooser.setFiles(typeof file === "string" ? file : { mimeType: "", ...file });
}
