const RELEASE_VARIABLES = {
  KERF_RELEASE: "1",
  KERF_API_URL: "https://api.kerf.vet",
  KERF_SUPPORT_CHANNEL: "support@kerf.vet",
};

function loadConfig(variables) {
  jest.replaceProperty(process, "env", variables);
  jest.resetModules();
  return require("../app.config").default;
}

afterEach(() => jest.restoreAllMocks());

it("needs no setting for a development build", () => {
  expect(loadConfig({}).extra).toEqual({});
});

it("accepts HTTP in a development build, and removes a trailing slash", () => {
  const { extra } = loadConfig({ KERF_API_URL: "http://localhost:3000/" });
  expect(extra.apiUrl).toBe("http://localhost:3000");
});

it("rejects an address without a scheme", () => {
  expect(() => loadConfig({ KERF_API_URL: "localhost:3000" })).toThrow(
    "KERF_API_URL must be an HTTP or HTTPS URL, received localhost:3000",
  );
});

it("passes the settings of a release to the app", () => {
  expect(loadConfig(RELEASE_VARIABLES).extra).toEqual({
    apiUrl: "https://api.kerf.vet",
    supportChannel: "support@kerf.vet",
  });
});

it.each([
  ["KERF_API_URL", "", "must be an HTTPS URL in a release, received nothing"],
  ["KERF_API_URL", "http://api.kerf.vet", "must be an HTTPS URL in a release"],
  ["KERF_SUPPORT_CHANNEL", "", "must be an email address in a release, received nothing"],
  ["KERF_SUPPORT_CHANNEL", "support@kerf.example", "must not use an example domain"],
  ["KERF_SUPPORT_CHANNEL", "support@Example.com", "must not use an example domain"],
  ["KERF_SUPPORT_CHANNEL", "support@mail.example.org", "must not use an example domain"],
])("fails a release whose %s is '%s'", (name, value, expectedMessage) => {
  expect(() => loadConfig({ ...RELEASE_VARIABLES, [name]: value })).toThrow(
    `${name} ${expectedMessage}`,
  );
});
