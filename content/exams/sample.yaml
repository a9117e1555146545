title: Domain 1 sample exam
free: true
items:
  - id: s-tag-incident-tickets
    objective: "1.2"
    type: match
    prompt: A freight company tags each incident ticket with the security goal that was lost. Assign the goal that each ticket most directly concerns.
    categories: [Confidentiality, Integrity, Availability, Non-repudiation]
    entries:
      - text: Address autocomplete sent the drivers' medical forms to a customer.
        category: Confidentiality
        note: The forms are intact and still on file, but someone with no right to them can now read them.
      - text: A faulty import silently turned pounds into kilograms on 900 shipping records.
        category: Integrity
        note: The records open normally but can no longer be believed, and an accident counts as much as an attack.
      - text: The domain registration lapsed, and the tracking site could not be reached for a day.
        category: Availability
        note: Nothing was seen or altered, yet customers could not use the site when they needed it.
      - text: A broker says that he never accepted a rate. The record is unaltered, but it is unsigned and nothing ties it to him.
        category: Non-repudiation
        note: The company holds no evidence that would convince a third party of who accepted the rate.
      - text: A visitor photographed a whiteboard that listed next year's contract prices.
        category: Confidentiality
        note: Disclosure needs no computer, and the prices are exposed although the whiteboard is untouched.
      - text: The only key to an encrypted archive was destroyed by mistake. The archive itself is undamaged.
        category: Availability
        note: The data remains secret and unchanged, but its rightful owners can never open it again.
    explanation: Ask what is different after the incident. If the wrong people know something, confidentiality was lost. If the data is wrong, integrity was lost, and if the right people cannot use it, availability was. Non-repudiation is missing when someone can plausibly deny an action.
    source: NIST SP 800-12 Rev. 1, section 1.4

  - id: s-audit-certificate-inventory
    objective: "1.4"
    type: table
    prompt: It is May 12, 2026. Company browsers trust only Corp CA and always check its current CRL. Using the certificate that each internal site presents, predict the result of visiting it.
    exhibit: |
      SITE NAME IN CERT     ISSUER  EXPIRES    SERIAL
      hr   hr.example.com   Corp CA 2026-11-30 4A1F
      wiki *.example.com    Corp CA 2026-06-02 51C2
      pay  bill.example.com Corp CA 2027-01-08 5D07
      mail mail.example.com Corp CA 2026-04-30 3B90
      lab  lab.example.com  Test CA 2027-03-15 0C11

      Serials on the Corp CA CRL: 2E44, 4A1F, 5D70
    columns: [Result]
    rows:
      - label: hr.example.com
        cells:
          - answer: Revoked
            wrong: [Accepted, Expired, Name mismatch, Untrusted issuer]
            note: Its name and dates are fine, but its serial number appears on the revocation list.
      - label: wiki.example.com
        cells:
          - answer: Accepted
            wrong: [Revoked, Expired, Name mismatch, Untrusted issuer]
            note: The wildcard covers this host, and the certificate has three weeks left to run.
      - label: pay.example.com
        cells:
          - answer: Name mismatch
            wrong: [Accepted, Revoked, Expired, Untrusted issuer]
            note: The certificate was issued for a different host, and its serial only resembles a revoked one.
      - label: mail.example.com
        cells:
          - answer: Expired
            wrong: [Accepted, Revoked, Name mismatch, Untrusted issuer]
            note: Its validity ended on April 30, twelve days before the visit.
      - label: lab.example.com
        cells:
          - answer: Untrusted issuer
            wrong: [Accepted, Revoked, Expired, Name mismatch]
            note: Test CA is not in the browsers' trust store, so its signature counts for nothing.
    explanation: "A client accepts a certificate only when every check passes: the chain leads to a trusted root, today falls within the validity period, the name covers the host requested, and the issuer has not revoked it. One failure is enough for a warning."
    source: RFC 4949, "certificate validation"

  - id: s-lone-bookkeeper
    objective: "1.1"
    type: choice
    prompt: A charity's policy says that one person enters each payment and another approves it. Its smallest branch has a single bookkeeper, who must do both, and it cannot hire anyone. Which measure is the best compensating control?
    answer: Have a trustee check bank statements against invoices
    explanation: Splitting the two duties keeps one person from making a false payment unnoticed. When the split is impossible, the substitute has to address that same risk, and an independent review of what was paid does so.
    wrong:
      - option: Require MFA when the bookkeeper signs in to the bank
        note: Stronger sign-in keeps outsiders away, but the risk here is misuse by the rightful account holder.
      - option: Have the bookkeeper recheck each payment the next day
        note: A self-review may catch slips, but it puts no second person in the way of fraud.
      - option: Encrypt the drive that holds the branch's accounting records
        note: Encryption protects the books from a thief and places no limit on what the bookkeeper pays.
    source: NIST SP 800-82 Rev. 3, section F.7.1

  - id: s-defacement-control-gap
    objective: "1.1"
    type: choice
    prompt: A city's website was defaced despite its preventive controls. Monitoring raised the alarm within a minute, but staff then spent two days rebuilding the pages by hand. The review calls for a corrective control. Which purchase best meets that recommendation?
    answer: Automated redeployment from a clean image
    explanation: Detection worked, and the two days were lost in putting things right. A corrective control acts after the event to restore normal service, as redeploying a clean copy of the site does.
    wrong:
      - option: File integrity monitoring on the web pages
        note: That is another detective control, and the city already learned of the damage in a minute.
      - option: A WAF that blocks common injection attacks
        note: Blocking attacks is preventive and would not shorten the rebuild after one gets through.
      - option: A banner warning that intruders will be prosecuted
        note: A threat of prosecution is a deterrent and repairs nothing once it has been ignored.
    source: NIST SP 800-53 Rev. 5, CP-10(4)

  - id: s-unlocked-screens
    objective: "1.1"
    type: choice
    prompt: A handbook tells employees to lock their screens when they step away. After two reminder campaigns, an audit still finds a third of unattended PCs unlocked. The security manager wants to keep passersby out of those sessions without depending on anyone's behavior. Which kind of control should be added?
    answer: Technical and preventive
    explanation: The handbook is a directive control, which works only when people comply. An enforced idle timeout is technical because the system applies it, and preventive because it stops a passerby from using the session.
    wrong:
      - option: Technical and detective
        note: Software that reports idle, unlocked PCs leaves them open until someone responds.
      - option: Operational and corrective
        note: Guards who lock the screens that they find are people too, and they arrive after the exposure.
      - option: Managerial and deterrent
        note: Penalties try to change behavior, which is the very thing that the manager will not rely on.
    source: NIST SP 800-53 Rev. 5, AC-11

  - id: s-after-the-gap-analysis
    objective: "1.2"
    type: choice
    prompt: An insurer's gap analysis lists 60 unmet requirements, which range from missing policies and training to weak server settings. This year's budget will cover about 20 of them. Which activity gives the best basis for choosing those 20?
    answer: A risk assessment
    explanation: A gap analysis shows the distance between the current and target states, but it does not say what to fix first. Rating the likelihood and impact behind each gap puts a limited budget where it removes the most exposure.
    wrong:
      - option: A compliance audit
        note: An auditor would confirm the same 60 shortfalls that the team already knows.
      - option: A vulnerability scan
        note: Its scores would rank the server findings and say nothing about policies or training.
      - option: A penetration test
        note: It would show a few exploitable paths and leave most of the 60 unrated.
    source: NIST CSF 2.0, ID.RA-05

  - id: s-noisy-honeyfile
    objective: "1.2"
    type: choice
    prompt: A honeyfile on a finance share raises an alert every night, and analysts have begun to ignore it. They have confirmed that the entries shown come from the approved backup job. What is the best action?
    exhibit: |
      Mon 02:00 read bonus.xlsx svc-backup 192.0.2.30
      Tue 02:00 read bonus.xlsx svc-backup 192.0.2.30
      Wed 02:00 read bonus.xlsx svc-backup 192.0.2.30
    answer: Suppress alerts for that account, host and hour together
    explanation: A decoy is valuable because any alert from it deserves attention. Filtering out the one known, harmless pattern as narrowly as possible restores that quality, and misuse of the backup account from another host or at another time is still reported.
    wrong:
      - option: Suppress alerts for all reads made outside business hours
        note: That would blind the decoy at night, when an intruder is least likely to be noticed otherwise.
      - option: Move the file to a share that no account is able to browse
        note: Bait that an intruder cannot come across will never reveal one.
      - option: Raise an alert only when the file is modified
        note: A data thief reads or copies a file and has no reason to change it.

  - id: s-office-network-exemption
    objective: "1.2"
    type: choice
    prompt: All traffic to a company's applications passes through an access gateway. As designed, it verifies the user and the device for remote requests and admits anything from an office address. A tester plugs a personal laptop into a meeting room jack and opens the HR system. In zero trust terms, what is the weakness?
    answer: An implicit trust zone that spans the office
    explanation: Zero trust grants nothing on the strength of network location. Here the whole office is an area where everything is trusted without a check, so the fix is to evaluate the subject and the device for every session.
    wrong:
      - option: A missing Policy Enforcement Point
        note: The gateway is that component, and the tester's traffic went through it.
      - option: A Policy Engine that failed open
        note: Nothing broke down, since the rule for office addresses was applied as written.
      - option: A control plane that subjects can reach
        note: The tester reached an application and never touched the components that make decisions.
    source: NIST SP 800-207, section 2

  - id: s-lost-badge-first-action
    objective: "1.2"
    type: choice
    prompt: On Monday, an engineer reports that her access badge has been missing since Friday. It is deactivated at once, but the logs show that it opened the unstaffed server room on Saturday. Which control should be added first to keep such an entry from succeeding?
    answer: A fingerprint reader beside the badge reader
    explanation: A badge proves only that someone is holding it, and a loss often goes unnoticed for days. Requiring a second factor makes a found or stolen badge useless during that time.
    wrong:
      - option: A badge-operated access control vestibule
        note: That stops a second person from following, and this intruder had a valid badge.
      - option: Badges that resist RFID cloning
        note: The intruder used the original and had no need of a copy.
      - option: An infrared motion sensor behind the door
        note: It would notice someone only after the door had opened to an accepted badge.
    source: NIST SP 800-82 Rev. 3, section 6.2.1.4.2

  - id: s-sensor-for-hot-plant-room
    objective: "1.2"
    type: choice
    prompt: Motion detectors in a large boiler hall miss intruders in summer, when the room is about as warm as human skin. The hall has thick concrete walls, many ways in, strong drafts and hissing steam valves. Which type of sensor is the best replacement?
    answer: Microwave
    explanation: A microwave sensor sends out radio waves and detects movement from their reflections, so warm air, drafts and noise have little effect on it. Its usual drawback, seeing through thin partitions, does not arise behind thick concrete.
    wrong:
      - option: Passive infrared
        note: It depends on a person being warmer or cooler than the background, the contrast that this hall lacks.
      - option: Ultrasonic
        note: Moving air and the high-pitched hiss of valves disturb the sound waves that it relies on.
      - option: Pressure
        note: A mat covers only the spot where it lies, which is too little for a large hall with many entrances.

  - id: s-failed-check-at-cutoff
    objective: "1.3"
    type: choice
    prompt: After an approved upgrade, an order system fails its verification tests. Just enough of the maintenance window remains to restore the old version, which was working well. The vendor offers a new hotfix that it expects to solve the problem. What should the team do?
    answer: Carry out the backout plan
    explanation: An approval covers the work that was described and tested. When that work fails and time runs short, the team returns to the known working state, tests the fix outside production and asks for a new window.
    wrong:
      - option: Apply the hotfix as a standard change
        note: Standard changes are routine, proven and approved in advance, and this hotfix is none of those.
      - option: Apply the hotfix under the same approval
        note: The board never assessed it, and trying it would use up the time reserved for restoring.
      - option: Open an emergency change
        note: That route is for harm that cannot wait, and a working version can still be restored.

  - id: s-after-emergency-change
    objective: "1.3"
    type: choice
    prompt: A change board is reviewing four changes that were made last week without waiting for its meeting. All four were recorded. Which one was rightly handled as an emergency change?
    answer: A firewall rule to block a live attack, on a manager's spoken approval
    explanation: An emergency change is justified by harm that cannot wait for the normal process. Approval may be brief and spoken, as long as it comes from someone with authority and the change is recorded and reviewed afterward.
    wrong:
      - option: A certificate renewal, following a preapproved procedure
        note: Routine work that is approved in advance is a standard change.
      - option: An early feature release, on a sales director's written approval
        note: A wish to ship sooner is no emergency, however senior the person who signs.
      - option: A critical patch for a powered-off spare, on the CISO's approval
        note: A machine that is switched off is in no immediate danger, so the patch could have waited.
    source: NIST SP 800-128, section 3.3.2

  - id: s-retire-old-tls-version
    objective: "1.3"
    type: choice
    prompt: An administrator has 90 days to turn off TLS 1.0 on a gateway that dozens of internal applications call. Some of them are more than ten years old, and nobody knows what they support. Which source gives the best evidence for her impact analysis?
    answer: The gateway's TLS handshake logs
    explanation: The unknown is which legacy applications depend on the old protocol. Handshake logs show the version that each client really negotiates, which determines who is consulted, what is tested and when the work can happen.
    wrong:
      - option: A protocol scan of the gateway
        note: A scan lists the versions that the gateway accepts and not the ones that its clients need.
      - option: The gateway's flow records
        note: Flows identify the callers, but every version of TLS looks the same in them.
      - option: The gateway's certificate chain
        note: A certificate does not determine or record which protocol version a client uses.
    source: NIST SP 800-53 Rev. 5, CM-4

  - id: s-fix-overwritten-nightly
    objective: "1.3"
    type: choice
    prompt: With approval, an administrator edits a web server's configuration file by hand to turn off directory listing. By morning the weakness is back, because a nightly job deploys the configuration from a repository. What is the best way to make the fix last?
    answer: Commit the fix to the repository
    explanation: When servers are deployed from a repository, the repository is the authoritative copy and local edits are drift. Making the change there gives it an author, a review and a history, and the same job then keeps it in place.
    wrong:
      - option: Exclude the server from the nightly job
        note: The server would keep this edit but miss every later fix and drift away from its peers.
      - option: Script the same edit to run each morning
        note: The weakness would return each night until the second script undid the work of the first.
      - option: Make the file read-only on the server
        note: At best this breaks the deployment, and any rebuilt server still gets the faulty configuration.

  - id: s-new-address-partner-timeout
    objective: "1.3"
    type: choice
    prompt: Over the weekend, a company moved to a new ISP and received new public addresses. Browsing and email work, and the bank's host name resolves correctly, but the nightly SFTP upload to the bank now times out before any sign-in prompt. Other customers of the bank are unaffected. Which action is most likely to fix it?
    answer: Ask the bank to update its allow list
    explanation: Partners often accept connections only from known source addresses, so a change of address can break a rule on a firewall that you do not manage. Impact analysis should cover allow lists held by outside stakeholders as well as your own.
    wrong:
      - option: Ask the bank to reset the account's password
        note: The connection dies before credentials are requested, so they cannot be the cause.
      - option: Generate a new SSH key pair for the upload
        note: A key pair is not tied to an ISP, and a rejected key produces an error instead of a timeout.
      - option: Flush the upload server's DNS cache
        note: The bank's name already resolves to the right address, which did not change.

  - id: s-hashed-identifiers-reversed
    objective: "1.4"
    type: choice
    prompt: Before sending records to a research firm, a power company replaces each nine-digit customer number with its SHA-256 digest. A tester recovers every number in minutes by hashing all possible values. The firm must still be able to tell which records belong to the same customer. What is the best replacement for the digests?
    answer: A random token for each customer, mapped in a vault
    explanation: A hash hides a value only when there are too many possible inputs to try, and nine digits allow just a billion. A random token has no computable link to the number, yet using the same token for the same customer keeps the records connected.
    wrong:
      - option: A SHA-512 digest of each customer number
        note: A longer digest leaves the same billion inputs, which can be tried almost as quickly.
      - option: A digest with a new random salt stored in each record
        note: Different salts give one customer different digests, and each can still be searched by brute force.
      - option: A masked number that shows the last four digits
        note: Many customers share their last four digits, so their records would be mixed together.
    source: NIST SP 800-53 Rev. 5, SI-19(4)

  - id: s-key-stored-beside-data
    objective: "1.4"
    type: choice
    prompt: A customer database is encrypted with an AES data key. Each backup contains the database and that key, which is wrapped by a KEK that never leaves the company's key management service. A thief obtains one backup. What else would let the thief read the records in it?
    answer: The application's login to the key service
    explanation: A data key can safely be stored beside the data when it is itself encrypted under a key held elsewhere. Security then rests on who may ask the key management system to unwrap it, so those rights must be narrow and audited.
    wrong:
      - option: The IV that was used for each record
        note: An initialization vector is not secret and decrypts nothing without the key.
      - option: The database server's TLS private key
        note: That key identifies the server on the network and plays no part in storage encryption.
      - option: The key service's own certificate chain
        note: Certificates are public and give no right to ask the service for anything.
    source: OWASP Cryptographic Storage Cheat Sheet, "Encrypting Stored Keys"

  - id: s-destroyed-smart-card
    objective: "1.4"
    type: choice
    prompt: A lawyer's smart card is destroyed in an accident, and she can no longer open five years of encrypted email. The firm's PKI follows the usual practice for recovering from such losses. What is the best way to restore her access to the old messages?
    answer: Retrieve her decryption key from escrow
    explanation: Mail that was encrypted to her old public key opens only with her old private key. Organizations escrow decryption keys for this situation, so that losing a card does not mean losing the data.
    wrong:
      - option: Issue her a new key pair under the same name
        note: A new pair protects future mail but has no mathematical relation to the old messages.
      - option: Decrypt the mail with the CA's private key
        note: The CA's key signs certificates and cannot open data that was encrypted to a subscriber.
      - option: Extract her key from her old certificate
        note: A certificate holds only the public key, which encrypted the mail and cannot decrypt it.
    source: NIST SP 800-53 Rev. 5, SC-12(1)

  - id: s-revocation-check-timeout
    objective: "1.4"
    type: choice
    prompt: A contractor's client certificate was revoked last week, yet it has just been used to enter an administration portal. The portal's owner says that keeping revoked users out matters more than uptime. Given this log, what is the best change?
    exhibit: |
      10:14:02 client cert serial 7C21:
               chain ok, dates ok
      10:14:02 OCSP query sent to ocsp.example.com
      10:14:07 OCSP query timed out
      10:14:07 session allowed
    answer: Refuse sessions when the status is unknown
    explanation: The portal asked the right question and treated silence as a good answer, which is called soft-fail. Requiring a valid status response closes that gap, at the price of locking users out whenever the responder is down.
    wrong:
      - option: Have the CA revoke the certificate again
        note: The revocation is already on record, and the portal never received the answer that reports it.
      - option: Wait longer for the responder before allowing entry
        note: A longer wait helps with a slow responder but still admits anyone when it is unreachable.
      - option: Staple the status of the portal's own certificate
        note: That tells clients about the server's certificate and checks nothing about theirs.
    source: RFC 4949, "Online Certificate Status Protocol"

  - id: s-issuing-ca-key-stolen
    objective: "1.4"
    type: select
    prompt: A company's offline root CA has signed one intermediate CA, which issues all of its server certificates. Investigators confirm that the intermediate's private key was stolen and that the root is unaffected. Which actions are required to restore trust? Choose two.
    options:
      - text: Use the root to revoke the intermediate's certificate.
        correct: true
        note: Revoking the intermediate invalidates everything signed with the stolen key, including forgeries that nobody has seen.
      - text: Reissue the server certificates from a newly keyed intermediate.
        correct: true
        note: The genuine certificates lose their chain along with the forged ones, so they need a new issuer.
      - text: Replace the root certificate in every client's trust store.
        note: The root's key is safe, and sparing clients this work is the reason for keeping it offline.
      - text: Renew the intermediate's certificate with its existing key pair.
        note: New dates on the same key would leave the thief able to issue trusted certificates.
      - text: Move the intermediate's existing key into an HSM.
        note: Better storage from now on does not take back the copy that was stolen.
    explanation: Whoever holds a CA's private key can issue certificates for any name, so that CA has to be revoked by its parent and replaced with one that has a new key. Everything that it issued must then be reissued. Clients keep trusting the same root throughout.
