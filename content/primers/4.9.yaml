summary: Every data source sees one part of an incident and is blind to the rest. The skill is to choose the source that can answer the question, and then to read a few of its lines.
sections:
  - heading: On the network
    body:
      - Firewall logs show which connections were allowed or denied. IDS and IPS logs add which known attack the traffic resembled, but not whether it worked. DHCP logs tie an address to a device, and switch logs tie that device to a physical port. A packet capture holds the content itself, unless it was encrypted.
  - heading: On the host
    body:
      - Operating system security logs record logons, account changes and use of privileges. Windows keeps them in the Security log, and Linux in auth.log or secure.
      - Endpoint logs show which process ran and what started it. Application logs know about requests, records and transactions. Metadata describes an item, such as a photo's location or the servers that an email passed through.
  - heading: Summaries and context
    body:
      - Vulnerability scans show which flaws were open at the time. Dashboards give a live overview, and automated reports give regular snapshots. Both point to where you should look, but the proof is in the underlying events.
  - heading: Reading an excerpt
    body:
      - Find the source, the target and the result, then ask what changes from line to line.
      - One source trying many ports is a port scan. Many failures on one account followed by a success is a brute-force attack that worked. In a web log, a run of 404 responses means that someone is guessing paths, and status 200 means that the server fulfilled the request.
      - An unknown program reading the memory of lsass.exe, the Windows sign-in process, is after credentials. A new account that joins the administrators overnight suggests a backdoor, and one switch port taking every address lease is DHCP starvation.
      - An IPS entry whose only action is an alert means that the traffic was not blocked.
contrasts:
  - heading: Which source answers it?
    terms:
      - term: Firewall log
        cue: Was the connection allowed?
      - term: Endpoint log
        cue: Which program made it?
      - term: Application log
        cue: What did the user do inside the system?
      - term: Packet capture
        cue: Exactly what was sent?
  - heading: Dashboard or report?
    terms:
      - term: Dashboard
        cue: Live, and meant to be watched.
      - term: Automated report
        cue: Scheduled, and meant to be kept.
sources:
  - NIST SP 800-92, section 2.1
  - NIST SP 800-86, section 6.2
