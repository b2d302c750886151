<!doctype html>
<!-- The end-to-end tests open this page to write the preview's localStorage before the app starts. -->
<title>Pawlantern preview</title>
