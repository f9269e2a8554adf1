// A process's first use of Intl lists every locale, which takes a tenth of the app's start. This has a worker do it
// while the page is still loading its code.
if (self.document) {
  new Worker(document.currentScript.src);
} else {
  const date = new Intl.DateTimeFormat("en-GB", { day: "numeric", month: "short", timeZoneName: "longOffset" });
  new Intl.ListFormat("en-GB").format([date.format(), new Intl.NumberFormat("en-GB").format(1)]);
  self.close();
}
