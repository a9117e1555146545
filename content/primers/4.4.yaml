summary: Monitoring turns the activity of systems, applications and infrastructure into a few alerts that deserve attention. Most questions ask which tool sees what, or which step was missing.
sections:
  - heading: From event to alert
    body:
      - Log aggregation sends events to a central collector, where an intruder on one host cannot erase them. Syslog uses UDP 514, or TCP 6514 with TLS.
      - A SIEM normalizes the different formats, correlates related events and alerts whoever is on call. Correlation needs accurate clocks, so every source uses NTP. Reports summarize a period, and archiving keeps old logs cheaply for as long as the rules require.
  - heading: Responding to alerts
    body:
      - Quarantine makes a file or device harmless without destroying it. After the fix, validate that it is clean before releasing it.
      - Too many false positives cause alert fatigue, in which analysts start to ignore real warnings. The cure is tuning. Exclude a known harmless cause as narrowly as you can, because every loosened rule risks missing a real attack.
  - heading: Checking configuration
    body:
      - Regular scans reveal new hosts, newly opened ports and known flaws. A benchmark lists the secure settings for one product, and SCAP expresses such checks in a form that any compatible scanner can run.
      - An agent on the host keeps working when a laptop leaves the network. Agentless tools need nothing installed, but must be able to reach the device.
  - heading: Watching content and traffic
    body:
      - Antivirus finds known malware by signature and new malware by heuristics, which look for suspicious traits. DLP recognizes sensitive content and stops it from leaving.
      - NetFlow records who talked to whom and how much, which exposes the regular beacons of malware even in encrypted traffic. SNMP reports device health, and only version 3 can both authenticate and encrypt.
contrasts:
  - heading: Poll or trap?
    terms:
      - term: SNMP poll
        cue: The manager asks the device, on UDP 161.
      - term: SNMP trap
        cue: The device tells the manager unasked, on UDP 162.
  - heading: Which tool?
    terms:
      - term: SIEM
        cue: Joins logs from many sources.
      - term: NetFlow
        cue: Addresses, ports and byte counts, with no content.
      - term: DLP
        cue: Decides by what the data is.
      - term: Vulnerability scanner
        cue: Finds weaknesses before anyone attacks them.
  - heading: Which log activity?
    terms:
      - term: Aggregation
        cue: Brings the logs to one place.
      - term: Normalization
        cue: Gives them the same fields and formats.
      - term: Correlation
        cue: Finds meaning in a combination of events.
sources:
  - NIST SP 800-92, section 3.2
  - NIST SP 800-92, section 3.4
