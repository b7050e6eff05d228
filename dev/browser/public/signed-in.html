<!doctype html>
<html lang="en">
  <title>Returning to Hearleaf</title>
  <link rel="icon" href="data:," />
  <script>
    new BroadcastChannel('signed-in').postMessage(location.href)
    window.close()
  </script>
</html>
