# Words in capitals that need no glossary entry. Plurals match too.

# Everyday abbreviations and units
- AM
- EU
- GB
- GHz
- ID
- IT
- KB
- MB
- MGMT
- MHz
- OK
- PC
- PM
- TB
- TV
- UK
- US

# Names
- iOS
- MITRE
- MySQL
- OpenID
- OpenPGP
- OpenSSL
- WHOIS
- ZIP

# Keywords of protocols, formats and languages
- AUTH
- BEGIN
- DMARC1
- EHLO
- END
- FROM
- GET
- LOGIN
- MAIL
- PASS
- POST
- RETR
- SELECT
- UNION
- USER

# Logic operations
- AND
- NAND
- OR

# Parts of a CVSS vector. The longest match wins, so "AV:N" is not linked to Antivirus.
- AV:A
- AV:L
- AV:N
- AV:P
- PR:H
- PR:L
- PR:N
- UI:N
- UI:R

# An exhibit heading in which CERT is short for certificate
- NAME IN CERT
