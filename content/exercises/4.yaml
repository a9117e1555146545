- id: x-configure-office-wifi
  title: Configure office Wi-Fi
  objective: "4.1"
  type: table
  prompt: Set up three wireless networks. Staff laptops must each authenticate with their own certificate, with no passwords involved. Guests share one passphrase, and a captured handshake must not allow offline guessing. The old barcode scanners support neither WPA3 nor 802.1X and need the strongest setting that they can use. Servers listen on their standard ports.
  exhibit: |
    192.0.2.10  RADIUS server
    192.0.2.11  LDAP directory
    192.0.2.12  TACACS+ server
  columns: [Setting]
  rows:
    - label: Staff security mode
      cells:
        - answer: WPA3-Enterprise
          wrong: [WPA3-Personal, WPA2-Personal, Open with captive portal]
          note: Only Enterprise mode uses 802.1X to give each laptop an identity of its own.
    - label: Staff authentication method
      cells:
        - answer: EAP-TLS
          wrong: [PEAP with MS-CHAPv2, EAP-TTLS with PAP, LEAP]
          note: EAP-TLS proves the client with a certificate, while the other three methods check a password.
    - label: Staff authentication server
      cells:
        - answer: 192.0.2.10, UDP 1812
          wrong: ["192.0.2.10, UDP 1813", "192.0.2.11, TCP 636", "192.0.2.11, TCP 389", "192.0.2.12, TCP 49"]
          note: Access points relay EAP to RADIUS, which authenticates on 1812 and keeps 1813 for accounting.
    - label: Guest security mode
      cells:
        - answer: WPA3-Personal
          wrong: [WPA3-Enterprise, WPA2-Personal, Open with captive portal]
          note: SAE keeps the shared passphrase but makes every guess require a live exchange with the access point.
    - label: Scanner security mode
      cells:
        - answer: WPA2-Personal with CCMP
          wrong: [WPA2-Personal with TKIP, WPA2-Enterprise with CCMP, WPA2-Enterprise with TKIP, WEP with a 104-bit key]
          note: Without 802.1X the scanners need a pre-shared key, and AES-based CCMP is sound where TKIP and WEP are not.
  explanation: Personal modes share one passphrase, and Enterprise modes authenticate each client through 802.1X and RADIUS. WPA3-Personal adds SAE, which defeats the offline guessing that a captured WPA2-Personal handshake allows. Giving old devices their own network keeps their limits from weakening everyone else's.
  source: NIST SP 800-77 Rev. 1, section 8.1.1

- id: x-dispose-of-media
  title: Clear the disposal shelf
  objective: "4.2"
  type: match
  prompt: Six items that hold company data are waiting on the disposal shelf. Assign the action that suits each item's media and its destination.
  categories: [Cryptographic erase, Degauss, Overwrite, Shred, Preserve unchanged]
  entries:
    - text: A working magnetic hard drive, never encrypted, that will be reused by another team in the company.
      category: Overwrite
      note: Overwriting clears a magnetic disk and leaves it usable, which degaussing and shredding do not.
    - text: A self-encrypting SSD, encrypted since its first use, that must be purged and returned to the lessor in working order.
      category: Cryptographic erase
      note: Destroying the drive's key also covers the spare flash cells that an overwrite cannot reach.
    - text: An unencrypted SSD that holds payroll files and no longer responds to any command.
      category: Shred
      note: A dead drive cannot erase itself, and a magnetic field does nothing to flash memory.
    - text: Expired, unencrypted backup tapes. No drive for them remains, and the recycler accepts only whole cartridges.
      category: Degauss
      note: A strong magnetic field purges tape without a tape drive and leaves the cartridge in one piece.
    - text: A former manager's laptop drive. Its retention period has ended, and it is named in a legal hold.
      category: Preserve unchanged
      note: A legal hold overrides the retention schedule until counsel releases it.
    - text: Write-once optical discs of unencrypted customer scans that the company no longer has any reason to keep.
      category: Shred
      note: These discs are neither rewritable nor magnetic, which leaves only physical destruction.
  explanation: Check first that the data may be destroyed at all. Then match the method to the medium and its future. Degaussing works only on magnetic media, overwriting does not purge an SSD, and cryptographic erase requires that the data was always encrypted. Physical destruction remains when nothing else can work.
  source: NIST SP 800-88 Rev. 1, Appendix A

- id: x-prioritize-scan-findings
  title: Prioritize scan findings
  objective: "4.3"
  type: select
  prompt: "Policy requires an emergency patch for a real vulnerability in either of two cases: attackers are known to be exploiting it, or CVSS rates it Critical and the host faces the internet. Everything else waits for the monthly cycle. Which hosts need an emergency patch? Choose three."
  exhibit: |
    HOST    CVSS  EXPOSURE  EXPLOITED IN THE WILD
    web-1   9.8   internet  yes
    web-2   9.1   internet  no
    vpn-1   7.5   internet  yes
    mail-1  8.8   internet  no
    db-1    9.9   internal  no
    file-1  7.8   internal  yes
    wiki-1  5.3   internal  no

    Manual check: web-1 was flagged by its version
    banner, but the vendor's backported fix is
    installed and active.
    All other findings were reproduced.
  options:
    - text: web-1
      note: The fix is already in place behind an old version banner, so this finding is a false positive.
    - text: web-2
      correct: true
      note: Critical starts at 9.0, and this host scores 9.1 while facing the internet.
    - text: vpn-1
      correct: true
      note: A score of 7.5 is only High, but known exploitation qualifies the finding by itself.
    - text: mail-1
      note: It faces the internet, but 8.8 falls in the High band and nobody is known to be exploiting it.
    - text: db-1
      note: The report's highest score belongs to an internal host with no known exploitation, so it meets neither case.
    - text: file-1
      correct: true
      note: The policy's exploitation case applies to internal hosts as well as public ones.
    - text: wiki-1
      note: A Medium finding on an internal host with no known exploitation is routine monthly work.
  explanation: Confirm findings before ranking them, because a scanner that reads version banners can report a flaw that is already fixed. Then combine severity with exposure and threat activity. CVSS calls 9.0 to 10.0 Critical, 7.0 to 8.9 High and 4.0 to 6.9 Medium, but the highest score is not always the most urgent.

- id: x-close-monitoring-gaps
  title: Close the monitoring gaps
  objective: "4.4"
  type: match
  prompt: A review lists six things that the security team cannot do today. Assign the tool that is built to close each gap.
  categories: [Antivirus, DLP, NetFlow, SCAP scanner, SIEM, SNMP trap]
  entries:
    - text: Raise one alert when the door system, the VPN and the directory log conflicting events for the same person.
      category: SIEM
      note: No single log shows the conflict, so the three have to be collected and correlated in one place.
    - text: Have the routers report which hosts talked to which, and how many bytes they moved, without storing any content.
      category: NetFlow
      note: Flow records keep addresses, ports and byte counts and leave the payload out.
    - text: Have a switch announce a failed fan at once, without waiting for the next five-minute poll.
      category: SNMP trap
      note: A trap is sent on the device's own initiative at the moment the fault occurs.
    - text: Stop an outgoing email when its attachment contains more than ten card numbers.
      category: DLP
      note: The decision rests on recognizing sensitive content as it is about to leave.
    - text: Test the settings of 300 servers against a machine-readable benchmark and get a pass or fail for each rule.
      category: SCAP scanner
      note: SCAP expresses a benchmark in a standard format that a scanner can check automatically.
    - text: Quarantine a known Trojan as soon as a user saves it to a laptop.
      category: Antivirus
      note: On-access scanning matches the saved file against malware signatures before it is opened.
  explanation: Each monitoring tool sees one kind of evidence. A SIEM sees logs from many sources, NetFlow sees who talked to whom, and SNMP traps report device events. DLP looks for sensitive content, antivirus for malicious files, and a SCAP scanner for settings that differ from a benchmark.

- id: x-write-firewall-rules
  title: Write rules for a screened subnet
  objective: "4.5"
  type: table
  prompt: Complete the rules on this stateful firewall, allowing no more than is required. Rule 1 lets everyone reach the store over HTTPS. Rule 2 lets the store query its database. Rule 3 lets administrators, who must work from the jump server, open SSH sessions to the store. Rule 4 handles all other traffic.
  exhibit: |
    Screened subnet
      198.51.100.10  store web server
    Internal network, 192.0.2.0/24
      192.0.2.5      jump server
      192.0.2.20     database, listening on TCP 5432
  columns: [Source, Destination, Port, Action]
  rows:
    - label: Rule 1
      cells:
        - answer: Any
          wrong: [198.51.100.10, 192.0.2.5, 192.0.2.20, 192.0.2.0/24]
          note: Customers can come from any address, so this is the one allow rule with an open source.
        - answer: 198.51.100.10
          wrong: [Any, 192.0.2.5, 192.0.2.20, 192.0.2.0/24]
          note: Public traffic should end at the web server and never reach the internal network.
        - answer: TCP 443
          wrong: [TCP 22, TCP 23, TCP 80, TCP 3389]
          note: HTTPS listens on 443, whereas 80 would admit unencrypted HTTP.
        - Allow
    - label: Rule 2
      cells:
        - answer: 198.51.100.10
          wrong: [Any, 192.0.2.5, 192.0.2.20, 192.0.2.0/24]
          note: The web server opens the database connection, which makes it the source.
        - answer: 192.0.2.20
          wrong: [Any, 198.51.100.10, 192.0.2.5, 192.0.2.0/24]
          note: Naming the one database host keeps a compromised web server away from the rest of the subnet.
        - TCP 5432
        - Allow
    - label: Rule 3
      cells:
        - answer: 192.0.2.5
          wrong: [Any, 198.51.100.10, 192.0.2.20, 192.0.2.0/24]
          note: Allowing the whole internal range would let administrators, or malware, bypass the jump server.
        - answer: 198.51.100.10
          wrong: [Any, 192.0.2.5, 192.0.2.20, 192.0.2.0/24]
          note: The store's web server is the machine being administered, so the session ends there.
        - answer: TCP 22
          wrong: [TCP 23, TCP 80, TCP 443, TCP 3389]
          note: SSH uses 22, while 23 is Telnet and 3389 is RDP.
        - Allow
    - label: Rule 4
      cells:
        - Any
        - Any
        - Any
        - answer: Deny
          wrong: [Allow]
          note: Whatever the three specific rules did not match has no business need and is dropped.
  explanation: Write each rule from the side that opens the connection, with the narrowest source, destination and port that do the job. A stateful firewall lets the replies back without a rule of their own. End with a rule that denies everything else.
  source: NIST SP 800-41 Rev. 1, section 4

- id: x-trace-firewall-rules
  title: Predict what a firewall allows
  objective: "4.5"
  type: select
  prompt: This firewall reads its rules from the top and applies the first one that matches. Every service uses its standard port. Which new connections does it allow? Choose three.
  exhibit: |
    # ACTION SOURCE        DESTINATION      PORT
    1 deny   192.0.2.66    any              any
    2 allow  192.0.2.0/24  any              tcp/443
    3 allow  192.0.2.0/24  198.51.100.53    udp/53
    4 deny   any           203.0.113.99     any
    5 allow  192.0.2.0/28  198.51.100.0/24  tcp/22
    6 allow  192.0.2.66    198.51.100.20    tcp/3389
    7 deny   any           any              any
  options:
    - text: HTTPS from 192.0.2.40 to 203.0.113.99
      correct: true
      note: Rule 2 allows it before the firewall ever reaches the block on that destination in rule 4.
    - text: DNS over UDP from 192.0.2.40 to 198.51.100.53
      correct: true
      note: Source, destination and port all match rule 3, and nothing earlier applies.
    - text: SSH from 192.0.2.9 to 198.51.100.20
      correct: true
      note: The /28 in rule 5 covers addresses ending in 0 through 15, which includes 9.
    - text: SSH from 192.0.2.40 to 198.51.100.20
      note: An address ending in 40 lies outside the /28, so the connection falls through to rule 7.
    - text: RDP from 192.0.2.66 to 198.51.100.20
      note: Rule 6 was written for this connection, but rule 1 denies the host before it is reached.
    - text: HTTP from 192.0.2.9 to 203.0.113.15
      note: Plain HTTP uses port 80, which no allow rule mentions.
    - text: DNS over UDP from 192.0.2.9 to 203.0.113.53
      note: Rule 3 permits lookups to one resolver only, and this is a different address.
  explanation: Take each connection down the list and stop at the first rule whose source, destination and port all match. A broad rule placed early overrides a narrower one below it. Here rule 2 lets HTTPS past the block in rule 4, and rule 1 leaves rule 6 with no effect, so exceptions belong above the general rules.
  source: NIST SP 800-41 Rev. 1, section 5.2.2

- id: x-publish-mail-records
  title: Publish email authentication records
  objective: "4.5"
  type: table
  prompt: Complete three DNS TXT records for example.com. All of its mail leaves from 203.0.113.25, and SPF must give every other sender a hard fail. The server signs mail with the DKIM selector s1. Receivers should be asked to refuse, outright, any message that fails DMARC.
  columns: [Record name, Record content]
  rows:
    - label: SPF
      cells:
        - answer: example.com
          wrong: [_dmarc.example.com, s1._domainkey.example.com, www.example.com]
          note: Receivers look for SPF at the envelope sender's domain itself, with no prefix.
        - answer: v=spf1 ip4:203.0.113.25 -all
          wrong: ["v=spf1 ip4:203.0.113.25 ~all", "v=spf1 ip4:203.0.113.25 +all", "v=spf1 ip4:203.0.113.25 ?all"]
          note: The minus sign means hard fail, where a tilde is soft fail, a question mark is neutral and a plus passes everyone.
    - label: DKIM
      cells:
        - answer: s1._domainkey.example.com
          wrong: [example.com, _dmarc.example.com, s1.example.com]
          note: A verifier builds this name from the selector and signing domain given in the message's signature.
        - answer: The signer's public key
          wrong: [The signer's private key, The server's TLS certificate, A hash of each message]
          note: Receivers need the public key to verify signatures, and the private key stays on the mail server.
    - label: DMARC
      cells:
        - _dmarc.example.com
        - answer: v=DMARC1; p=reject
          wrong: [v=DMARC1; p=quarantine, v=DMARC1; p=none]
          note: Reject asks receivers to refuse the message, quarantine to treat it as suspect, and none to take no action.
  explanation: SPF lists the servers that may send for a domain, and DKIM publishes the key that verifies the domain's signatures. DMARC passes when at least one of them passes for a domain aligned with the visible From address, and its policy tells receivers what to do otherwise.
  source: NIST SP 800-177 Rev. 1, sections 4.4 to 4.6

- id: x-replace-cleartext-protocols
  title: Replace cleartext protocols
  objective: "4.5"
  type: table
  prompt: A packet capture found readable passwords in four kinds of traffic. Identify each protocol by its port, then choose the encrypted protocol that does the same job and the port that it uses by default.
  columns: [Replace with, New port]
  rows:
    - label: Traffic to TCP 21
      cells:
        - answer: SFTP
          wrong: [LDAPS, IMAPS, SMTPS, SRTP]
          note: Port 21 is FTP, and SFTP moves the same files inside an encrypted session.
        - answer: TCP 22
          wrong: [TCP 20, TCP 465, TCP 636, TCP 993]
          note: SFTP runs over SSH, so it has no port of its own.
    - label: Traffic to TCP 23
      cells:
        - answer: SSH
          wrong: [LDAPS, IMAPS, SMTPS, SRTP]
          note: Port 23 is Telnet, and SSH gives the same remote command line with encryption.
        - answer: TCP 22
          wrong: [TCP 25, TCP 465, TCP 636, TCP 993]
          note: One SSH service on port 22 can carry both terminal sessions and file transfers.
    - label: Traffic to TCP 143
      cells:
        - answer: IMAPS
          wrong: [LDAPS, SFTP, SMTPS, SRTP]
          note: Port 143 is IMAP, which reads a mailbox, whereas SMTPS is for sending mail.
        - answer: TCP 993
          wrong: [TCP 22, TCP 465, TCP 636, TCP 995]
          note: IMAP over TLS uses 993, and the neighboring 995 belongs to POP over TLS.
    - label: Traffic to TCP 389
      cells:
        - answer: LDAPS
          wrong: [IMAPS, SFTP, SMTPS, SRTP]
          note: Port 389 is LDAP, whose simple bind exposes the directory password unless TLS protects it.
        - answer: TCP 636
          wrong: [TCP 22, TCP 465, TCP 993, TCP 3389]
          note: On 636 the directory negotiates TLS before any credentials are sent.
  explanation: A cleartext protocol is secured either by wrapping it in TLS, as with IMAPS and LDAPS, or by swapping it for one built on SSH, as with Telnet and FTP. After moving the clients, close the old port so that nothing can fall back to it.
  source: Debian netbase services list, "ssh", "imaps" and "ldaps"

- id: x-federated-sign-in-flow
  title: Follow a federated sign-in
  objective: "4.6"
  type: order
  prompt: An employee who is not signed in to anything opens a bookmark to a SaaS expense application. The application trusts her company's IdP through SAML. Put the events in order.
  steps:
    - text: The browser asks the service provider for the expenses page.
      note: The bookmark points at the application, so this sign-in starts at the service provider.
    - text: The browser is redirected with a SAML authentication request.
      note: Finding no session, the service provider sends the employee to the IdP that it trusts.
    - text: The employee presents her password and second factor.
      note: She authenticates on the IdP's own page, so the application never sees her credentials.
    - text: The IdP signs an assertion.
      note: The IdP can vouch for her identity only after she has proved it.
    - text: The service provider checks a signature with the IdP's public key.
      note: The browser carries the assertion back, and the application must confirm that it is genuine and unaltered.
    - text: The application creates a session and shows her expenses.
      note: Access is granted on the strength of the verified assertion.
  explanation: In SAML the IdP authenticates the user and the service provider relies on the IdP's signed assertion. The browser carries the messages between them. Trust is arranged beforehand by giving the service provider the IdP's certificate, and the password is shown only to the IdP.

- id: x-quarterly-access-review
  title: Run an access review
  objective: "4.6"
  type: select
  prompt: You are certifying access to the finance system. Clerks may enter invoices, managers may approve them, and auditors may only view them. Clerks and managers may view as well. No other job gets any access, and accounts of people who have left must be disabled. Which accounts need correcting? Choose three.
  exhibit: |
    USER   JOB IN HR RECORD    ACCOUNT  RIGHTS
    adunn  clerk               enabled  view, enter
    bcho   manager (was clerk) enabled  view, enter,
                                        approve
    cruiz  auditor (was clerk) enabled  view
    dnolan left in March       enabled  view
    eward  manager             enabled  view,
                                        approve
    fkhan  left in May         disabled none
    gmoss  sales (was auditor) enabled  view
  options:
    - text: adunn
      note: Viewing and entering invoices is exactly what a clerk is allowed.
    - text: bcho
      correct: true
      note: The entry right survived a promotion, so one person can now create an invoice and approve it.
    - text: cruiz
      note: This transfer was handled properly, since the old entry right is gone.
    - text: dnolan
      correct: true
      note: The owner left in March, and even a view-only account must not outlive the employment.
    - text: eward
      note: Approval is a powerful right, but it is the one that a manager's job calls for.
    - text: fkhan
      note: The account was disabled and stripped of its rights, as the rule for former employees requires.
    - text: gmoss
      correct: true
      note: Sales has no claim on the finance system, so the view right should have ended with the audit job.
  explanation: Compare each account with the person's current job, not with the job that the rights were granted for. Transfers and promotions cause privilege creep, which can break separation of duties, and missed offboarding leaves orphaned accounts. Regular attestation catches both.
  source: NIST SP 800-53 Rev. 5, AC-6(7)

- id: x-dry-run-response-script
  title: Dry-run a response script
  objective: "4.7"
  type: match
  prompt: Before this SOAR script goes live, you test it on last week's alerts. Assign the action that it takes for each alert.
  exhibit: |
    if alert.source in APPROVED_SCANNERS:
        close_alert()
    elif (alert.score >= 80
          and host.type == "laptop"):
        isolate_host()
    elif alert.score >= 80 or user.is_admin:
        page_on_call()
    else:
        create_ticket()

    # APPROVED_SCANNERS holds one address:
    #   192.0.2.15
  categories: [Close the alert, Isolate the host, Page the on-call analyst, Create a ticket]
  entries:
    - text: Score 95 on a laptop, standard user, source 192.0.2.15
      category: Close the alert
      note: The scanner test comes first, so the script never looks at the high score.
    - text: Score 80 on a laptop, standard user, source 203.0.113.7
      category: Isolate the host
      note: The comparison includes 80 itself, and the host is a laptop.
    - text: Score 99 on a server, standard user, source 203.0.113.7
      category: Page the on-call analyst
      note: Isolation is reserved for laptops, so a high score on a server goes to a person.
    - text: Score 40 on a laptop, administrator, source 198.51.100.4
      category: Page the on-call analyst
      note: The paging branch needs only one of its two conditions, and the user is an administrator.
    - text: Score 90 on a laptop, administrator, source 198.51.100.4
      category: Isolate the host
      note: The isolation branch matches and ends the chain, so nobody is paged about this administrator.
    - text: Score 79 on a server, standard user, source 192.0.2.51
      category: Create a ticket
      note: The source only resembles the scanner's address, and no other condition is met.
  explanation: "Only the first true branch runs. Keeping automatic isolation away from servers is a guard rail, because a false positive there would cause an outage. The dry run also exposes two gaps to fix: any attack from the scanner's address is closed unseen, and a serious alert on an administrator's laptop pages nobody."

- id: x-ransomware-response-order
  title: Work a ransomware incident
  objective: "4.8"
  type: order
  prompt: These entries come from a team's records of one ransomware incident, and each belongs to a different phase of the incident response process. Put them in the order of the phases.
  steps:
    - text: Write the ransomware playbook and stock a forensic kit.
      note: Preparation puts plans and tools in place while nothing is yet wrong.
    - text: Receive a SIEM alert about mass file renaming on a share.
      note: Detection is the first sign that something may be happening.
    - text: Confirm from logs that the activity is malicious and involves three hosts.
      note: Analysis validates the alert and finds its scope, which tells the team what to contain.
    - text: Move the affected hosts to a quarantine VLAN.
      note: Containment stops the spread, so that cleanup is not undone by fresh infections.
    - text: Remove the malware and its scheduled tasks, and patch the flaw that let it in.
      note: Eradication takes away the attacker's foothold while the hosts are still isolated.
    - text: Restore the files from backup and return the hosts to service.
      note: Recovery waits for clean systems, or the restored files would be encrypted again.
    - text: Meet to review what slowed the response and assign improvements.
      note: The lessons learned phase looks back over the whole incident and feeds the next round of preparation.
  explanation: "The phases are preparation, detection, analysis, containment, eradication, recovery and lessons learned. Each protects the next: you cannot contain what you have not scoped, cleaning is futile while the malware still spreads, and restoring is futile while it is still present."
  source: NIST SP 800-61 Rev. 2, section 3

- id: x-collect-evidence-in-order
  title: Collect evidence from a live server
  objective: "4.8"
  type: order
  prompt: A compromised server has been isolated and is still running. You have listed five sources of evidence. Arrange them by the standard order of volatility, starting with the one to collect first.
  steps:
    - text: The contents of memory, including an injected process and its keys
      note: Memory changes from moment to moment and is gone as soon as power is lost.
    - text: The temporary file system where the attacker unpacked tools
      note: Temporary files outlast a process but are routinely cleared, often at the next restart.
    - text: The data disk, including deleted files in unallocated space
      note: A disk survives a shutdown, although continued use gradually overwrites deleted data.
    - text: The events that the server forwarded to the central log system
      note: Remote logs are unaffected by what happens on this server and last until their retention period ends.
    - text: The monthly backup tapes in the offsite vault
      note: Archived media does not change on the shelf, so it can safely wait.
  explanation: Collect first what will vanish first. The usual order is processor registers and cache, memory, temporary files and swap, disk, remote logs, and archives. Shutting the server down to image its disk would destroy the most volatile evidence, so the live capture comes before that.

- id: x-spot-proxy-log-pattern
  title: Investigate a proxy log
  objective: "4.9"
  type: select
  prompt: You are hunting through the logs of one workstation, whose user was at her desk. The proxy does not decrypt TLS, and the company's only approved updater is patchagent.exe. Which conclusions does the evidence support? Choose three.
  exhibit: |
    PROXY    DESTINATION           SENT   RECEIVED
    10:00:07 cdn-sync.example:443  412 B  96 B
    10:02:41 news.example.org:443  3 KB   2 MB
    10:05:07 cdn-sync.example:443  412 B  96 B
    10:08:19 patch.example.com:443 2 KB   310 MB
    10:10:07 cdn-sync.example:443  412 B  5 KB
    10:15:07 cdn-sync.example:443  84 MB  96 B
    ENDPOINT PROCESS               CONNECTS TO
             Temp\svch0st.exe      cdn-sync.example
             firefox.exe           news.example.org
             patchagent.exe        patch.example.com
  options:
    - text: The workstation is beaconing to cdn-sync.example.
      correct: true
      note: Contacts exactly five minutes apart, mostly of one size, come from a timer and not from a person.
    - text: A program is posing as a Windows system process.
      correct: true
      note: The name imitates svchost with a zero, and the real program does not run from a temporary directory.
    - text: Data was probably exfiltrated at 10:15.
      correct: true
      note: The suspect process sent 84 MB at the check-in that followed an unusually long reply.
    - text: Data was probably exfiltrated at 10:08.
      note: The 310 MB came inward, to the approved updater, which is how a patch download looks.
    - text: The news site delivered the malware at 10:02.
      note: The suspect process was already calling out at 10:00, before that visit.
    - text: The proxy log can reveal which files were taken.
      note: Without decryption, the proxy records hosts, times and sizes but none of the content.
    - text: The workstation is scanning outside hosts for open ports.
      note: A scan touches many ports or hosts, and this log shows three hosts on a single port.
  explanation: Encrypted traffic still shows its timing, size and direction. Small contacts at a fixed interval suggest command and control, and a large upload on the same channel suggests exfiltration. The network log tells you where the traffic went, and the endpoint log tells you which process sent it.
  source: MITRE ATT&CK T1041

- id: x-correlate-three-logs
  title: Correlate three logs
  objective: "4.9"
  type: table
  prompt: Several gigabytes of design files were uploaded to an outside host today. Use the three logs to complete the incident record. All of the clocks are accurate, and services use their standard ports.
  exhibit: |
    FIREWALL (UTC)                      OUT    IN
    14:20 192.0.2.57 > 198.51.100.9:443 20 MB  6 GB
    14:42 192.0.2.61 > 203.0.113.80:22  4 GB   15 MB
    DHCP LEASES (UTC)
    06:05-14:05 192.0.2.61 laptop-07
    13:30-21:30 192.0.2.57 laptop-33
    14:15-22:15 192.0.2.61 laptop-19
    USER SESSIONS (local time, UTC-5)
    08:10-09:00 laptop-07 akim
    08:45-11:00 laptop-33 dpatel
    09:20-10:30 laptop-19 bsilva
    14:30-15:10 laptop-19 cwong
  columns: [Finding]
  rows:
    - label: Address that received the files
      cells:
        - answer: 203.0.113.80
          wrong: [198.51.100.9, 192.0.2.57, 192.0.2.61]
          note: The 14:42 connection sent 4 GB outward, while the larger transfer at 14:20 was a download.
    - label: Likely transfer protocol
      cells:
        - answer: SFTP
          wrong: [FTP, FTPS, HTTPS]
          note: The upload went to port 22, and SFTP is the only one of these that runs over SSH.
    - label: Device that sent the files
      cells:
        - answer: laptop-19
          wrong: [laptop-07, laptop-33]
          note: The sending address had passed from laptop-07 to laptop-19 by 14:15, before the upload.
    - label: Account signed in at the time
      cells:
        - answer: bsilva
          wrong: [akim, cwong, dpatel]
          note: The firewall's 14:42 is 09:42 in local time, hours before cwong signed in to that laptop.
  explanation: Work from the event to the address, from the address to the device, and from the device to the account. DHCP reassigns addresses, so use the lease that was active at that moment. Convert every log to one time zone before comparing them, or the evidence will point at the wrong person.
  source: NIST SP 800-86, section 6.4.2.1
