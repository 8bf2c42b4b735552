import checkUrlTemplate from "../check-url-template";

function check(template) {
  return () => checkUrlTemplate("TEMPLATE", template, ["{headword}", "{accent}"]);
}

test.each([undefined, "", "https://audio.example/{accent}/{headword}.mp3"])(
  "%j is accepted",
  (template) => {
    expect(check(template)).not.toThrow();
  }
);

test.each([
  ["http://audio.example/{accent}/{headword}", "https://"],
  ["https://key:secret@audio.example/{accent}/{headword}", "no credentials"],
  ["https://{headword}.example/{accent}", "fixed host"],
  ["https://audio.example/{headword}", "must contain {accent}"],
])("%s is refused", (template, expectedMessage) => {
  expect(check(template)).toThrow(expectedMessage);
});
