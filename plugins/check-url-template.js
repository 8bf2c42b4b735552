/** Stops the build when the provider template in the environment variable `name` cannot work. */
module.exports = function checkUrlTemplate(name, template, placeholders) {
  if (!template) {
    return;
  }
  const url = URL.canParse(template) ? new URL(template) : null;
  if (url?.protocol !== "https:" || url.username !== "" || /[{}]/.test(url.host)) {
    throw new Error(`${name} must be an https:// URL with a fixed host and no credentials`);
  }
  const missingPlaceholder = placeholders.find((placeholder) => !template.includes(placeholder));
  if (missingPlaceholder) {
    throw new Error(`${name} must contain ${missingPlaceholder}`);
  }
};
